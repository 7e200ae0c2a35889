import { ICalCalendar, ICalEvent, ICalEventTransparency } from 'ical-generator';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { foldLines } from './line-folding.js';
import { listCalendarEvents } from './queries.js';
import type { CalendarEvent } from './schemas.js';

const CALENDAR_FOOTER = 'END:VCALENDAR';
const REFRESH_INTERVAL_SECONDS = 6 * 60 * 60;

export function createCalendar(): ICalCalendar {
  return new ICalCalendar({
    name: 'Morrow',
    prodId: { company: 'Morrow', product: 'Morrow' },
    ttl: REFRESH_INTERVAL_SECONDS,
  });
}

/** Increments the sequence of each event that changed since its last export. Returns them by uid. */
function updateSequences(
  database: Database,
  userId: string,
  events: CalendarEvent[],
): Promise<Map<string, number>> {
  return database.runWriteTransaction(async () => {
    const { CalendarRevision } = database.models;
    const storedRevisions = await CalendarRevision.findAll({ where: { userId }, raw: true });
    const revisionsByUid = new Map(storedRevisions.map((revision) => [revision.uid, revision]));
    const newRevisions = events.flatMap(({ uid, date, title, description }) => {
      const content = [date, title, description].join(' ');
      const revision = revisionsByUid.get(uid);
      if (revision?.content === content) return [];
      return { userId, uid, content, sequence: revision ? revision.sequence + 1 : 0 };
    });
    await upsertRows(CalendarRevision, newRevisions);
    return new Map(
      [...storedRevisions, ...newRevisions].map(({ uid, sequence }) => [uid, sequence]),
    );
  });
}

/** Returns an iCalendar document that updates an earlier export when imported. */
export async function exportCalendar(context: AppContext, viewer: Viewer): Promise<string> {
  const events = await listCalendarEvents(context, viewer);
  const sequencesByUid = await updateSequences(context.database, viewer.userId, events);
  const { hostname } = new URL(context.config.publicUrl);
  const calendar = createCalendar();
  const eventTexts = events.map((event) => {
    const data = {
      id: `${event.uid}@${hostname}`,
      sequence: sequencesByUid.get(event.uid),
      stamp: new Date(viewer.now),
      allDay: true,
      start: new Date(event.date),
      end: new Date(addDays(event.date, 1)),
      transparency: ICalEventTransparency.TRANSPARENT,
      summary: event.title,
      description: event.description,
      url: event.url,
    };
    return foldLines(new ICalEvent(data, calendar).toString());
  });
  const header = calendar.toString().replace(CALENDAR_FOOTER, '');
  return `${header}${eventTexts.join('')}${CALENDAR_FOOTER}\r\n`;
}
