import { screen } from '@testing-library/react-native';

import { SectionList } from '@/components/ui/section-list';

/** Returns the keys that the list is given. For a repeated key, FlashList draws only one row. */
export function listRowKeys(): string[] {
  const { sections, getKey } = screen.UNSAFE_getByType(SectionList).props;
  return sections.flatMap(({ items }) => items.map(getKey));
}
