import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/icons/icon';
import { SettingsRow } from '@/components/ui/settings-row';
import { useDateContext } from '@/hooks/use-clock';
import type { Import } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import { formatImportSources, IMPORT_STATUS_LABELS } from '@/lib/format/imports';
import { formatCount, joinDetails } from '@/lib/format/text';
import { getDeviceDateTime } from '@/lib/time-zone';

export interface ImportProps {
  summary: Import;
}

export function getImportIcon({ sources }: Import): IconName {
  return sources.includes('text') ? 'list' : 'document';
}

export function ImportRow({ summary }: ImportProps): ReactElement {
  const { navigate } = useNavigation();
  const day = formatDate(getDeviceDateTime(Date.parse(summary.createdAt)).date, useDateContext());
  return (
    <SettingsRow
      icon={getImportIcon(summary)}
      label={formatImportSources(summary)}
      description={joinDetails(
        IMPORT_STATUS_LABELS[summary.status],
        formatCount(summary.entryCount, 'title'),
        day,
      )}
      onPress={() => navigate('ImportDetails', { importId: summary.id })}
    />
  );
}
