import type { ReactElement } from 'react';

import { CreditLogo } from '@/components/items/credit-logo';
import { SettingsRow } from '@/components/ui/settings-row';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { Credit } from '@/lib/api/generated';

export function CreditRow({ name, notice, url, logoUrl }: Credit): ReactElement {
  const openUrl = useOpenUrl();

  return (
    <SettingsRow
      label={name}
      description={notice}
      trailing={<CreditLogo url={logoUrl} />}
      onPress={() => openUrl(url)}
    />
  );
}
