import type { ReactElement } from 'react';

import { ARTWORK_WIDTH } from '@/components/imports/target-artwork';
import { EmptyState } from '@/components/ui/empty-state';
import { IconCircle } from '@/components/ui/icon-circle';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { RowCard } from '@/components/ui/row-card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionList } from '@/components/ui/section-list';
import { Text } from '@/components/ui/text';
import { useImportProblems } from '@/hooks/queries/use-imports';
import type { ImportProblem } from '@/lib/api/generated';
import { PROBLEM_REASON_LABELS } from '@/lib/format/imports';
import { formatNumber, joinDetails } from '@/lib/format/text';
import type { RootScreenProps } from '@/navigation/types';

function renderProblem({
  reason,
  title,
  fileName,
  rowNumber,
  detail,
  count,
}: ImportProblem): ReactElement {
  const location = joinDetails(fileName, rowNumber !== null && `Row ${rowNumber}`);
  const facts = joinDetails(
    title && location,
    detail,
    count > 1 && `${formatNumber(count)} in all`,
  );
  return (
    <RowCard
      title={title ?? (location || 'Your file')}
      leading={<IconCircle icon="warning" size={ARTWORK_WIDTH} color="textMuted" />}
    >
      <Text>{PROBLEM_REASON_LABELS[reason]}</Text>
      {facts ? <Text variant="meta">{facts}</Text> : null}
    </RowCard>
  );
}

export function ImportProblemsScreen({ route }: RootScreenProps<'ImportProblems'>): ReactElement {
  const query = useImportProblems(route.params.importId);
  return (
    <Screen width="wide" header={<ScreenHeader title="Problems" />}>
      <SectionList
        sections={[{ key: 'problems', items: query.data ?? [] }]}
        getKey={({ id }) => String(id)}
        renderItem={renderProblem}
        empty={
          query.data ? (
            <EmptyState icon="checkCircle" title="No problems" message="Every row could be read." />
          ) : (
            <QueryPlaceholder query={query} errorTitle="Couldn’t load the problems" />
          )
        }
        paging={query}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
