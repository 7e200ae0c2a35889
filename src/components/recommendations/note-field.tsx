import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';
import { MAX_NOTE_GRAPHEME_COUNT } from '@/lib/api/generated/constants.gen';
import { getNoteLength, type RecommendationValues } from '@/lib/forms/recommendation-schema';

interface NoteFieldProps {
  control: Control<RecommendationValues>;
}

export function NoteField({ control }: NoteFieldProps): ReactElement {
  const noteLength = getNoteLength(useWatch({ control, name: 'note' }));

  return (
    <YStack gap="xs">
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Why will they like it?"
        multiline
      />
      <Text
        variant="meta"
        color={noteLength > MAX_NOTE_GRAPHEME_COUNT ? 'danger' : 'textMuted'}
        textAlign="right"
        accessibilityLabel={`${noteLength} of ${MAX_NOTE_GRAPHEME_COUNT} characters`}
      >
        {`${noteLength}/${MAX_NOTE_GRAPHEME_COUNT}`}
      </Text>
    </YStack>
  );
}
