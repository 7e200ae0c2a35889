import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './virtual-list';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 25 } } };

function createList(names) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('ignores the layout event of a row that has been removed', () => {
  render(createList(['Maya', 'Sam']));
  let cell = screen.getByText('Sam');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(createList(['Maya']));

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
