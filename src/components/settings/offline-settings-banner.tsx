import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-is-online';

export function OfflineSettingsBanner(): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View paddingBottom="sm">
      <Banner icon="offline" title="Offline" message="Changes sync when you reconnect." />
    </View>
  );
}
