import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { SettingsRow } from '@/components/ui/settings-row';
import type { Import } from '@/lib/api/generated';
import { formatCount, formatNumber } from '@/lib/format/text';

import type { ImportProps } from './import-row';

function describeEntries({
  status,
  statusCounts,
}: Import): Record<'label' | 'description', string> {
  const { ambiguous, unmatched, skipped } = statusCounts;
  const unresolvedCount = ambiguous + unmatched;
  const description = [
    ambiguous > 0 && `${formatCount(ambiguous, 'has', 'have')} possible matches`,
    unmatched > 0 && `${formatCount(unmatched, 'has', 'have')} no match`,
    skipped > 0 && `${formatNumber(skipped)} skipped`,
  ]
    .filter(Boolean)
    .join(', ');

  if (unresolvedCount === 0) return { label: 'See every match', description };
  const label =
    status === 'ready'
      ? `${formatCount(unresolvedCount, 'title needs', 'titles need')} your help`
      : `${formatCount(unresolvedCount, 'title was', 'titles were')} left out`;
  return { label, description };
}

/** Leads to the entries and the problems of an import. */
export function ImportLinks({ summary }: ImportProps): ReactElement {
  const { navigate } = useNavigation();
  const { id: importId, problemCount, statusCounts } = summary;
  return (
    <RowGroup>
      <SettingsRow
        icon={statusCounts.ambiguous + statusCounts.unmatched > 0 ? 'question' : 'checkCircle'}
        {...describeEntries(summary)}
        onPress={() => navigate('ImportEntries', { importId })}
      />
      {problemCount > 0 && (
        <SettingsRow
          icon="warning"
          label={formatCount(problemCount, 'problem')}
          description="See what is left out, and why"
          onPress={() => navigate('ImportProblems', { importId })}
        />
      )}
    </RowGroup>
  );
}
