import { XStack, YStack } from '@tamagui/stacks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { AnnouncedText } from '@/components/ui/announced-text';
import { DateField } from '@/components/ui/date-field';
import { IconButton } from '@/components/ui/icon-button';
import { PillRadioGroup, type PillOption } from '@/components/ui/pill-tabs';
import type { DatePrecision } from '@/lib/api/generated';

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;

const PRECISION_OPTIONS: PillOption<DatePrecision>[] = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
];

const YEAR_PARTS = {
  month: { label: 'Month', monthCount: 1, pattern: 'MMM' },
  quarter: { label: 'Quarter', monthCount: 3, pattern: 'QQQ' },
};

interface DateControlProps {
  date: string;
  onChange: (date: string) => void;
}

function YearStepper({ date, onChange }: DateControlProps): ReactElement {
  const year = Number(date.slice(0, 4));
  const setYear = (newYear: number): void => onChange(`${newYear}-${date.slice(5, 7)}-01`);
  return (
    <XStack alignItems="center" justifyContent="space-between">
      <IconButton
        icon="minus"
        accessibilityLabel="Previous year"
        isRepeatable
        isDisabled={year <= MIN_YEAR}
        onPress={() => setYear(year - 1)}
      />
      <AnnouncedText variant="section">{String(year)}</AnnouncedText>
      <IconButton
        icon="plus"
        accessibilityLabel="Next year"
        isRepeatable
        isDisabled={year >= MAX_YEAR}
        onPress={() => setYear(year + 1)}
      />
    </XStack>
  );
}

interface YearPartPickerProps extends DateControlProps {
  part: keyof typeof YEAR_PARTS;
}

function YearPartPicker({ date, part, onChange }: YearPartPickerProps): ReactElement {
  const { label, monthCount, pattern } = YEAR_PARTS[part];
  const getStartDate = (index: number): string =>
    `${date.slice(0, 4)}-${String(index * monthCount + 1).padStart(2, '0')}-01`;
  return (
    <PillRadioGroup
      accessibilityLabel={label}
      options={Array.from({ length: 12 / monthCount }, (_, index) => ({
        value: index,
        label: format(parseISO(getStartDate(index)), pattern),
      }))}
      columnCount={4}
      value={Math.floor(parseISO(date).getMonth() / monthCount)}
      onChange={(index) => onChange(getStartDate(index))}
    />
  );
}

/** `date` is any day of the period, so that it survives a change of precision. */
export interface PeriodSelection {
  date: string;
  precision: DatePrecision;
}

interface PeriodPickerProps {
  value: PeriodSelection;
  onChange: (value: PeriodSelection) => void;
}

export function PeriodPicker({
  value: { date, precision },
  onChange,
}: PeriodPickerProps): ReactElement {
  const setDate = (newDate: string): void => onChange({ date: newDate, precision });
  return (
    <YStack gap="md">
      <PillRadioGroup
        accessibilityLabel="How much of the date you know"
        options={PRECISION_OPTIONS}
        value={precision}
        onChange={(newPrecision) => onChange({ date, precision: newPrecision })}
      />
      {precision === 'day' ? (
        <DateField
          value={date}
          minDate={`${MIN_YEAR}-01-01`}
          maxDate={`${MAX_YEAR}-12-31`}
          onChange={setDate}
        />
      ) : (
        <YearStepper date={date} onChange={setDate} />
      )}
      {(precision === 'month' || precision === 'quarter') && (
        <YearPartPicker date={date} part={precision} onChange={setDate} />
      )}
    </YStack>
  );
}
