import { createTap } from '../../test/support/interactions';
import { ignoreRepeatedTap } from './repeated-tap';

let startTime = 0;

beforeEach(() => {
  startTime += 10_000;
});

it.each([
  ['ignores', 'on a control that has moved under the finger', 105, 200, 1],
  ['accepts', 'on the next row', 144, 200, 2],
  ['accepts', 'after a pause', 100, 400, 2],
])('%s a second tap %s', (_result, _name, pageY, delayMs, expectedCount) => {
  const onPress = jest.fn();

  ignoreRepeatedTap(onPress)(createTap(100, startTime));
  ignoreRepeatedTap(onPress)(createTap(pageY, startTime + delayMs));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

it('ignores a second tap elsewhere on the same control', () => {
  const onPress = jest.fn();

  ignoreRepeatedTap(onPress)({ ...createTap(100, startTime), currentTarget: 1 });
  ignoreRepeatedTap(onPress)({ ...createTap(140, startTime + 200), currentTarget: 1 });

  expect(onPress).toHaveBeenCalledTimes(1);
});
