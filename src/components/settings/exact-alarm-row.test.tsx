import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../../../test/support/device';
import { pressButton } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';

const app = setUpScreens();

it('opens the system page, and disappears once the permission is granted', async () => {
  app.services.exactAlarms.isGranted = false;
  await app.renderScreen('Settings');

  await pressButton(/Get alerts on time/);
  returnToForeground();

  expect(screen.queryByText('Get alerts on time')).not.toBeOnTheScreen();
});
