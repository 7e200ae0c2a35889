import type { ReactElement } from 'react';

import { ImportGuides } from '@/components/imports/import-guides';
import { ImportRow } from '@/components/imports/import-row';
import { UploadForm } from '@/components/imports/upload-form';
import { SyncBanner } from '@/components/offline/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { RowGroup } from '@/components/ui/panel';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { useImports } from '@/hooks/queries/use-imports';
import type { RootScreenProps } from '@/navigation/types';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
  const { data: imports = [], error, refetch } = useImports();
  const hasOpenImport = imports.some(({ status }) => status !== 'applied' && status !== 'undone');

  function openImport(importId: string): void {
    // A long upload can outlast this screen.
    if (navigation.isFocused()) navigation.navigate('ImportDetails', { importId });
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Import" />} onRefresh={refetch}>
      <SyncBanner error={error} marginBottom="md" />
      <EmptyState
        isCompact
        artwork={<FannedCovers covers={['glassCity', 'theUnderstudy', 'emberAndOath']} />}
        title="Bring your history"
        message="Your shows, movies and books, with their dates. You check everything before it is added."
      />
      {!hasOpenImport && <UploadForm onUploaded={openImport} />}
      {imports.length > 0 && (
        <>
          <SectionHeader
            title="Your imports"
            description={
              hasOpenImport ? 'Finish or cancel the current one to start another.' : undefined
            }
          />
          <RowGroup>
            {imports.map((summary) => (
              <ImportRow key={summary.id} summary={summary} />
            ))}
          </RowGroup>
        </>
      )}
      <ImportGuides />
    </ScrollScreen>
  );
}
