import type { ReactElement } from 'react';

import { CategoryPicker } from '@/components/items/category-picker';
import { ErrorText } from '@/components/ui/error-text';
import { Panel } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { Category } from '@/lib/api/generated';

interface SharedCategoriesPanelProps {
  value: Category[];
  onChange: (categories: Category[]) => void;
  error: Error | null;
}

export function SharedCategoriesPanel({
  error,
  ...selection
}: SharedCategoriesPanelProps): ReactElement {
  return (
    <>
      <SectionHeader title="What the link shows" description="Pick at least one." />
      <Panel marginBottom="lg">
        <CategoryPicker {...selection} />
        <Text variant="meta">
          Private and finished titles, your progress and who you watch with stay hidden.
        </Text>
        <ErrorText message={error && getErrorMessage(error)} />
      </Panel>
    </>
  );
}
