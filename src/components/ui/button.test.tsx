import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/support/render-component';
import { Button } from './button';

// Neither Jest nor a browser runs Yoga, which would stretch an empty state's button to its height.
it.each([
  [undefined, 0],
  [1, 1],
])('with flex %s, gives its surface flexGrow %s', (flex, expectedFlexGrow) => {
  renderComponent(<Button label="Try again" flex={flex} onPress={jest.fn()} />);

  let surface = screen.getByText('Try again');
  while (!surface.props.style?.minHeight) surface = surface.parent;

  expect(surface).toHaveStyle({ flexGrow: expectedFlexGrow });
});
