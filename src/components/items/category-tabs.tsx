import type { ReactElement } from 'react';

import { PillTabs } from '@/components/ui/pill-tabs';
import type { Category, CategoryCounts } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';
import { CATEGORY_PLURAL_LABELS } from '@/lib/format/categories';

interface CategoryTabsProps {
  categories?: readonly Category[];
  /** A count of zero is not shown. */
  counts: CategoryCounts | undefined;
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryTabs({
  categories = CATEGORIES,
  counts,
  ...selection
}: CategoryTabsProps): ReactElement {
  const options = categories.map((value) => {
    const name = CATEGORY_PLURAL_LABELS[value];
    return { value, label: counts?.[value] ? `${name} ${counts[value]}` : name };
  });
  return <PillTabs accessibilityLabel="Categories" options={options} {...selection} />;
}
