import { foldLines, ICalCalendar, ICalEventTransparency } from 'ical-generator';
import { setImmediate } from 'node:timers/promises';

import type { AppContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { addDays } from '../../lib/time.js';
import type { Viewer } from '../../lib/viewer.js';
import { listCalendarEvents } from './queries.js';
import type { CalendarEvent } from './schemas.js';

const CALENDAR_FOOTER = 'END:VCALENDAR';

/** Increments the sequence of each event that changed since its last export. Returns all by uid. */
function updateSequences(
  database: Database,
  userId: string,
  events: CalendarEvent[],
): Promise<Record<string, number>> {
  const rows = events.map(({ uid, date, title, description }) => [
    uid,
    [date, title, description].join(' '),
  ]);
  return database.runWriteTransaction(async () => {
    await database.executeStatement(
      `INSERT INTO calendar_revisions (user_id, uid, content, sequence)
       SELECT $userId, value ->> 0, value ->> 1, 0 FROM json_each($rows) WHERE true
       ON CONFLICT DO UPDATE SET content = excluded.content, sequence = sequence + 1
         WHERE content <> excluded.content`,
      { userId, rows },
    );
    return database.selectJson(
      'SELECT json_group_object(uid, sequence) AS json FROM calendar_revisions WHERE user_id = $userId',
      { userId },
    );
  });
}

/** Returns an iCalendar document that updates the events of an earlier export when imported. */
export async function exportCalendar(context: AppContext, viewer: Viewer): Promise<string> {
  const events = await listCalendarEvents(context, viewer);
  const sequencesByUid = await updateSequences(context.database, viewer.userId, events);
  const { hostname } = new URL(context.config.publicUrl);
  const calendar = new ICalCalendar({
    name: 'Morrow',
    prodId: { company: 'Morrow', product: 'Morrow' },
  });
  const parts = [calendar.toString().replace(CALENDAR_FOOTER, '')];
  for (const { uid, date, title, description, url } of events) {
    const event = calendar.createEvent({
      id: `${uid}@${hostname}`,
      sequence: sequencesByUid[uid],
      stamp: new Date(viewer.now),
      allDay: true,
      start: new Date(date),
      end: new Date(addDays(date, 1)),
      transparency: ICalEventTransparency.TRANSPARENT,
      summary: title,
      description,
      url,
    });
    parts.push(foldLines(event.toString()));
    // Folding thousands of events in one call would block other requests for seconds.
    await setImmediate();
  }
  return `${parts.join('')}${CALENDAR_FOOTER}\r\n`;
}
