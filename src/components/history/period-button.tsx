import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import type { HistoryPeriod } from '@/hooks/queries/use-history';
import { useHasLargeText } from '@/hooks/use-layout';

const ALL_TIME_OPTION: SheetOption<HistoryPeriod> = {
  value: 'all_time',
  label: 'All time',
  description: 'Includes titles without a date',
};

interface PeriodButtonProps {
  years: number[];
  value: HistoryPeriod;
  onChange: (period: HistoryPeriod) => void;
}

export function PeriodButton({ years, value, onChange }: PeriodButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const label = value === 'all_time' ? ALL_TIME_OPTION.label : String(value);

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="chevronDown"
        label={value === 'all_time' && hasLargeText ? 'All' : label}
        accessibilityLabel={`Year: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Year"
        options={[ALL_TIME_OPTION, ...years.map((year) => ({ value: year, label: String(year) }))]}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
