import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../test/support/render-component';
import { AnnouncedText } from './announced-text';

it('has VoiceOver speak a change after its current speech', () => {
  renderComponent(<AnnouncedText>2027</AnnouncedText>);

  screen.rerender(<AnnouncedText>2028</AnnouncedText>);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('2028', {
    queue: true,
  });
});
