import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/support/render-component';
import { PillTabs } from './pill-tabs';

it('tells VoiceOver that a tab is one', () => {
  const options = [{ value: 1, label: 'Season 1' }];

  renderComponent(
    <PillTabs accessibilityLabel="Seasons" options={options} value={1} onChange={jest.fn()} />,
  );

  expect(screen.getByRole('tab', { name: 'Season 1' })).toHaveAccessibilityValue({ text: 'tab' });
});
