import type { ReactElement } from 'react';

import { CalendarOptions } from '@/components/calendar/calendar-options';
import { SectionHeader } from '@/components/ui/section-header';

export function CalendarSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Calendar" />
      <CalendarOptions />
    </>
  );
}
