import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { Totals } from '@/components/ui/totals';
import { formatOmissions, listMarkTotals } from '@/lib/format/imports';

import { ImportLinks } from './import-links';
import type { ImportProps } from './import-row';
import { RetryBanner } from './retry-banner';

export function PreviewSummary({ summary }: ImportProps): ReactElement {
  const { titleCount } = summary.totals;
  const titleTotal = {
    count: titleCount,
    label: titleCount === 1 ? 'title found' : 'titles found',
  };
  const markTotals = listMarkTotals(summary.totals);
  const sentences = [
    markTotals.length > 0 && 'What you have seen goes into History.',
    'Friends aren’t notified.',
    formatOmissions(summary),
  ];

  return (
    <YStack gap="md">
      <Panel gap="sm">
        <Totals totals={[titleTotal, ...markTotals]} />
        <Text variant="meta">{sentences.filter(Boolean).join(' ')}</Text>
      </Panel>
      <RetryBanner summary={summary} />
      <ImportLinks summary={summary} />
    </YStack>
  );
}
