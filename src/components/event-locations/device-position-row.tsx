import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/panel';
import { SectionNotice } from '@/components/ui/section-notice';
import { SettingsRow } from '@/components/ui/settings-row';
import { Spinner } from '@/components/ui/spinner';
import { useDevicePosition } from './use-cities';
import type { NamedPosition } from '@/hooks/queries/use-event-locations';
import { useServices } from '@/hooks/use-runtime';
import { getErrorMessage } from '@/lib/api/error-messages';

interface DevicePositionRowProps {
  isDisabled: boolean;
  onSelect: (position: NamedPosition) => void;
  /** Called when the device gives no position. */
  onFailure: () => void;
}

export function DevicePositionRow({
  isDisabled,
  onSelect,
  onFailure,
}: DevicePositionRowProps): ReactElement {
  const { errorReporter, geolocation } = useServices();
  const { mutate, reset, data, error, isPending } = useDevicePosition();

  const requestPosition = (): void =>
    mutate(undefined, {
      onSuccess: (result) => (result.status === 'found' ? onSelect(result.position) : onFailure()),
    });
  const openSystemSettings = (): void => {
    reset();
    geolocation.openSystemSettings().catch(errorReporter.reportError);
  };

  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="locate"
          label="Use my location"
          description="Saves your area, never your exact position"
          trailing={isPending ? <Spinner accessibilityLabel="Finding your location" /> : null}
          isDisabled={isDisabled || isPending}
          onPress={requestPosition}
        />
      </RowGroup>
      {data?.status === 'denied' && (
        <SectionNotice
          icon="mapPin"
          title="Location access is off"
          message="Morrow uses it only to find live dates near you. Type a city instead, or allow it in Settings."
          action={{ label: 'Open Settings', onPress: openSystemSettings }}
        />
      )}
      {(data?.status === 'unavailable' || error) && (
        <Banner
          icon="warning"
          tone="danger"
          title="Couldn’t find your location"
          message={
            error
              ? getErrorMessage(error)
              : 'Check that location is on for this phone, or type a city instead.'
          }
        />
      )}
    </>
  );
}
