import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/icon';
import { SettingsRow } from '@/components/ui/settings-row';
import { Spinner } from '@/components/ui/spinner';
import { type ExportKind, useShareExport } from './use-account-data';

interface ExportRowProps {
  kind: ExportKind;
  label: string;
  description: string;
}

export function ExportRow({ kind, ...labelProps }: ExportRowProps): ReactElement {
  const { mutate: shareExport, isPending } = useShareExport(kind);
  return (
    <SettingsRow
      {...labelProps}
      isDisabled={isPending}
      trailing={
        isPending ? (
          <Spinner color="textMuted" />
        ) : (
          <Icon name="share" size={18} color="textMuted" />
        )
      }
      onPress={shareExport}
    />
  );
}
