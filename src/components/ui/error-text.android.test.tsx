import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../test/support/render-component';
import { ErrorText } from './error-text';

it('has TalkBack speak its message', () => {
  renderComponent(<ErrorText message="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
