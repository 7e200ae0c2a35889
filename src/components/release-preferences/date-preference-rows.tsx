import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { SettingsRow, ToggleRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import {
  usePendingPreferenceUpdate,
  useUpdateReleasePreferences,
} from '@/hooks/queries/use-release-preferences';
import type { ReleasePreferences } from '@/lib/api/generated';
import { GAME_PLATFORMS } from '@/lib/api/generated/constants.gen';

interface DatePreferenceRowsProps {
  preferences: ReleasePreferences;
}

export function DatePreferenceRows({ preferences }: DatePreferenceRowsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updatePreferences = useUpdateReleasePreferences();
  const pendingUpdate = usePendingPreferenceUpdate();
  const { isTheatricalIncluded, isDigitalIncluded } = { ...preferences, ...pendingUpdate };
  const selectedPlatforms = GAME_PLATFORMS.filter(
    ({ id }) => pendingUpdate.platformChanges?.[id] ?? preferences.platformIds.includes(id),
  );

  return (
    <RowGroup>
      <ToggleRow
        icon="movie"
        label="Cinema dates"
        isChecked={isTheatricalIncluded}
        onChange={(isChecked) => updatePreferences({ isTheatricalIncluded: isChecked })}
      />
      <ToggleRow
        icon="shop"
        label="Rent or buy dates"
        isChecked={isDigitalIncluded}
        onChange={(isChecked) => updatePreferences({ isDigitalIncluded: isChecked })}
      />
      <SettingsRow
        icon="game"
        label="My platforms"
        description={selectedPlatforms.map(({ name }) => name).join(', ') || 'Every platform'}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="My platforms"
        description="Games show their dates for these. With none picked, every platform counts."
      >
        <View>
          {GAME_PLATFORMS.map((platform) => (
            <ToggleRow
              key={platform.id}
              role="checkbox"
              label={platform.name}
              isChecked={selectedPlatforms.includes(platform)}
              onChange={(isChecked) =>
                updatePreferences({ platformChanges: { [platform.id]: isChecked } })
              }
            />
          ))}
        </View>
      </Sheet>
    </RowGroup>
  );
}
