import { zodResolver } from '@hookform/resolvers/zod';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { PillRadioGroup } from '@/components/ui/pill-tabs';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useDateContext } from '@/hooks/use-clock';
import type { Category } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';
import { createPeriod, UNKNOWN_PERIOD } from '@/lib/custom-items/period';
import { CATEGORY_LABELS } from '@/lib/format/categories';
import { formatReleaseDate } from '@/lib/format/releases';
import {
  customItemFormSchema,
  type CustomItemValues,
  type Period,
} from '@/lib/forms/custom-item-schema';

import { PeriodPicker, type PeriodSelection } from './period-picker';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

const CREATOR_LABELS: Record<Category, string> = {
  tv: 'Creator or channel',
  movie: 'Director',
  book: 'Author',
  music: 'Artist',
  game: 'Studio',
  event: 'Performer',
};

const HEADINGS = {
  create: {
    title: 'Wait for it anyway',
    description: 'Only you see it. We’ll keep looking, and ask you when a match turns up.',
  },
  edit: { title: 'Edit your title' },
  date: { title: 'When is it out?', description: 'An alert needs the exact day.' },
};

interface CustomItemSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  mode: 'create' | 'edit';
  initialValues: CustomItemValues;
  onSubmit: (values: CustomItemValues) => void;
}

/** What the user typed outlasts a dismissal, until `initialValues` change. */
export function CustomItemSheet({
  mode,
  initialValues,
  isOpen,
  onClose,
  onSubmit,
}: CustomItemSheetProps): ReactElement {
  const dateContext = useDateContext();
  const [selection, setSelection] = useState<PeriodSelection | null>(null);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(customItemFormSchema),
    values: initialValues,
  });
  const [category, period] = useWatch({ control, name: ['category', 'period'] });

  const submitForm = handleSubmit((values) => {
    onClose();
    onSubmit(values);
  });
  const openPicker = (): void => {
    Keyboard.dismiss();
    setSelection({
      date: period.date ?? dateContext.today,
      precision: period.datePrecision ?? 'day',
    });
  };
  const setPeriod = (newPeriod: Period): void => {
    setValue('period', newPeriod);
    setSelection(null);
  };

  return (
    <Sheet {...HEADINGS[selection ? 'date' : mode]} isOpen={isOpen} onClose={onClose}>
      {selection ? (
        <>
          <PeriodPicker value={selection} onChange={setSelection} />
          <YStack gap="xs">
            <Button
              label="Use this date"
              onPress={() => setPeriod(createPeriod(selection.date, selection.precision))}
            />
            <Button
              variant="plain"
              label="Not known yet"
              onPress={() => setPeriod(UNKNOWN_PERIOD)}
            />
          </YStack>
        </>
      ) : (
        <YStack gap="sm">
          <FormTextField
            control={control}
            name="title"
            label="Title"
            placeholder="Title"
            isLabelHidden
            autoCapitalize="words"
            returnKeyType="done"
          />
          <PillRadioGroup
            accessibilityLabel="Kind of title"
            options={CATEGORY_OPTIONS}
            columnCount={3}
            value={category}
            onChange={(value) => setValue('category', value)}
          />
          <FormTextField
            control={control}
            name="creatorName"
            label={CREATOR_LABELS[category]}
            placeholder={`${CREATOR_LABELS[category]} (optional)`}
            isLabelHidden
            autoCapitalize="words"
            returnKeyType="done"
          />
          <SettingsRow
            icon="calendar"
            label="Date"
            value={period.date ? formatReleaseDate(period, dateContext, 'long') : 'Not known yet'}
            onPress={openPicker}
          />
          <Button
            label={mode === 'create' ? 'Add to My List' : 'Save'}
            icon={mode === 'create' ? 'plus' : undefined}
            // The button stays on screen while the sheet slides away.
            isDisabled={!isOpen}
            onPress={submitForm}
          />
        </YStack>
      )}
    </Sheet>
  );
}
