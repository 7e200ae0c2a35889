import { ICalCalendar, ICalEvent, ICalEventTransparency } from 'ical-generator';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { splitIntoChunks } from '../../../lib/collections.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listCalendarEvents } from './event-queries.js';
import { foldLines } from './line-folding.js';
import type { CalendarEvent } from './schemas.js';

const CALENDAR_FOOTER = 'END:VCALENDAR';
const EVENTS_PER_CHUNK = 1000;

interface EventChunk {
  events: CalendarEvent[];
  sequencesByUid: Record<string, number>;
}

/** Increments the sequence of each event that changed since its last export. Returns them by uid. */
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
      `SELECT json_group_object(uid, sequence) AS json FROM calendar_revisions
       WHERE user_id = $userId AND uid IN (SELECT value ->> 0 FROM json_each($rows))`,
      { userId, rows },
    );
  });
}

function* generateDocument(chunks: EventChunk[], hostname: string, now: number): Generator<string> {
  const calendar = new ICalCalendar({
    name: 'Morrow',
    prodId: { company: 'Morrow', product: 'Morrow' },
  });
  const formatEvent = (event: CalendarEvent, sequence?: number): string => {
    const data = {
      id: `${event.uid}@${hostname}`,
      sequence,
      stamp: new Date(now),
      allDay: true,
      start: new Date(event.date),
      end: new Date(addDays(event.date, 1)),
      transparency: ICalEventTransparency.TRANSPARENT,
      summary: event.title,
      description: event.description,
      url: event.url,
    };
    return foldLines(new ICalEvent(data, calendar).toString());
  };

  yield calendar.toString().replace(CALENDAR_FOOTER, '');
  for (const { events, sequencesByUid } of chunks) {
    yield events.map((event) => formatEvent(event, sequencesByUid[event.uid])).join('');
  }
  yield `${CALENDAR_FOOTER}\r\n`;
}

/** Returns the parts of an iCalendar document that updates an earlier export when imported. */
export async function exportCalendar(
  context: AppContext,
  viewer: Viewer,
): Promise<Iterable<string>> {
  const allEvents = await listCalendarEvents(context, viewer);
  const chunks: EventChunk[] = [];
  // Thousands of events in one step would block the event loop and the write lock.
  for (const events of splitIntoChunks(allEvents, EVENTS_PER_CHUNK)) {
    const sequencesByUid = await updateSequences(context.database, viewer.userId, events);
    chunks.push({ events, sequencesByUid });
  }
  return generateDocument(chunks, new URL(context.config.publicUrl).hostname, viewer.now);
}
