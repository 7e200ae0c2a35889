import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createItem } from '../../../test/support/factories/catalog';
import { createSearchResults } from '../../../test/support/factories/lists';
import { enterText } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';

const app = setUpScreens();

it('closes on the back button', async () => {
  await app.renderScreen('Brief', {
    responses: { 'GET /search': createSearchResults([createItem('The Second Witness')]) },
  });
  await enterText('Quick Add', 'second witness');
  await screen.findByText('The Second Witness');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(await screen.findByText('Follow your first release')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quick Add')).toHaveDisplayValue('');
});
