import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { CancelImportButton } from '@/components/imports/cancel-import-button';
import { ImportPreview } from '@/components/imports/import-preview';
import { ImportProgress } from '@/components/imports/import-progress';
import { ImportResult } from '@/components/imports/import-result';
import { SyncBanner } from '@/components/offline/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useImports } from '@/hooks/queries/use-imports';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { IMPORT_STATUS_LABELS } from '@/lib/format/imports';
import type { RootScreenProps } from '@/navigation/types';

const CANCELED_TEXT = { title: 'Import cancelled', message: 'Nothing was added to your account.' };
const UNDONE_TEXT = { title: 'Import undone', message: 'What it added has been removed.' };

export function ImportDetailsScreen({
  navigation,
  route,
}: RootScreenProps<'ImportDetails'>): ReactElement {
  const { importId } = route.params;
  const query = useImports();
  const summary = query.data?.find(({ id }) => id === importId);
  const isReady = summary?.status === 'ready';
  // A purchase on the Paywall changes how many follows fit.
  useRefetchOnFocus(QUERY_KEYS.imports);
  useAnnouncement(summary && IMPORT_STATUS_LABELS[summary.status]);

  function renderStatus(): ReactElement {
    if (!summary && (query.isFetching || !query.isSuccess)) {
      return <QueryPlaceholder query={query} errorTitle="Couldn’t load this import" />;
    }
    // The list leaves out canceled imports.
    if (!summary || summary.status === 'undone') {
      return (
        <EmptyState
          icon="import"
          {...(summary ? UNDONE_TEXT : CANCELED_TEXT)}
          action={{ label: 'Start another import', onPress: () => navigation.popTo('Import') }}
        />
      );
    }
    return summary.status === 'applied' ? (
      <ImportResult summary={summary} />
    ) : (
      <ImportProgress summary={summary} />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={isReady ? 'Review import' : 'Import'}>
          {isReady && <CancelImportButton importId={importId} isCompact />}
        </ScreenHeader>
      }
    >
      {summary && (
        <View paddingHorizontal="lg">
          <SyncBanner error={query.error} marginBottom="md" />
        </View>
      )}
      {isReady ? (
        <ImportPreview summary={summary} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>{renderStatus()}</ScrollContent>
      )}
    </Screen>
  );
}
