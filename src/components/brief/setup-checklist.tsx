import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import type { IconName } from '@/components/icons/icon';
import { CheckCircle } from '@/components/ui/check-circle';
import { LabeledGraphic } from '@/components/ui/labeled-graphic';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SettingsRow } from '@/components/ui/settings-row';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';
import { useEventLocations } from '@/hooks/queries/use-event-locations';
import { useOpenTogether } from '@/hooks/use-open-together';
import type { SetupStep } from '@/lib/api/generated';
import { showUndoToast } from '@/lib/toast';

interface StepRow {
  step: SetupStep;
  icon: IconName;
  label: string;
  description: string;
  onPress: () => void;
}

function useStepRows(): StepRow[] {
  const { navigate } = useNavigation();
  const openTogether = useOpenTogether();
  const [firstLocation] = useEventLocations().data?.locations ?? [];
  return [
    {
      step: 'import',
      icon: 'import',
      label: 'Bring your list',
      description: 'TV Time, Trakt, Letterboxd, Goodreads…',
      onPress: () => navigate('Import'),
    },
    {
      step: 'release_preferences',
      icon: 'tv',
      label: 'Pick services and platforms',
      description: 'Get the dates that apply to you',
      onPress: () => navigate('ReleasePreferences'),
    },
    {
      step: 'event_location',
      icon: 'mapPin',
      label: 'Add your city',
      description: firstLocation?.name ?? 'Hear about live events near you',
      onPress: () => navigate('EventLocations'),
    },
    {
      step: 'household',
      icon: 'house',
      label: 'Set up your household',
      description: 'One Yes catches everyone up',
      onPress: () => openTogether('household'),
    },
  ];
}

function PendingSteps(): ReactElement | null {
  const { completedSetupSteps } = useCurrentUser();
  const updatePreferences = useUpdatePreferences();
  const rows = useStepRows();
  const isComplete = rows.every(({ step }) => completedSetupSteps.includes(step));

  // Stored, so that leaving a household later does not bring the list back.
  useEffect(() => {
    if (isComplete) updatePreferences({ isSetupPending: false });
  }, [isComplete, updatePreferences]);

  function hideChecklist(): void {
    updatePreferences({ isSetupPending: false });
    showUndoToast('Hidden. Import is also in Account.', () =>
      updatePreferences({ isSetupPending: true }),
    );
  }

  if (isComplete) return null;
  return (
    <>
      <SectionHeader title="Make it yours" action={{ label: 'Hide', onPress: hideChecklist }} />
      <RowGroup>
        {rows.map(({ step, ...rowProps }) => (
          <SettingsRow
            key={step}
            {...rowProps}
            trailing={
              completedSetupSteps.includes(step) ? (
                <LabeledGraphic label="Done">
                  <CheckCircle isChecked />
                </LabeledGraphic>
              ) : undefined
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

/** Shown to a new account until every step is done or the user hides it. */
export function SetupChecklist(): ReactElement | null {
  return useCurrentUser().isSetupPending ? <PendingSteps /> : null;
}
