import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { ToggleRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { useKeepImportEntry } from '@/hooks/queries/use-import-mutations';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { Category, ImportEntry } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';
import { CATEGORY_LABELS } from '@/lib/format/categories';

interface KeepEntryButtonProps {
  importId: string;
  entry: ImportEntry;
  onResolved: () => void;
}

/** Keeps the entry as a custom item. It asks for the category where the file gives none. */
export function KeepEntryButton({
  importId,
  entry,
  onResolved,
}: KeepEntryButtonProps): ReactElement {
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const { mutate, isPending, variables, error } = useKeepImportEntry(importId, entry.id);
  const keepEntry = (category: Category): void => mutate(category, { onSuccess: onResolved });

  return (
    <View>
      {isChoosingCategory ? (
        <>
          <Text color="textMuted">What kind of title is it?</Text>
          {CATEGORIES.map((category) => (
            <ToggleRow
              key={category}
              role="radio"
              label={CATEGORY_LABELS[category]}
              isChecked={isPending && category === variables}
              isDisabled={isPending}
              onChange={() => keepEntry(category)}
            />
          ))}
        </>
      ) : (
        <Button
          variant="secondary"
          label="Keep as my own title"
          isDisabled={isPending}
          onPress={() => (entry.category ? keepEntry(entry.category) : setIsChoosingCategory(true))}
        />
      )}
      <ErrorText message={error && getErrorMessage(error)} />
    </View>
  );
}
