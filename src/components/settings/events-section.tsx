import type { ReactElement } from 'react';

import { EventLocationRows } from '@/components/event-locations/event-location-rows';
import { SectionHeader } from '@/components/ui/section-header';

export function EventsSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Events" />
      <EventLocationRows />
    </>
  );
}
