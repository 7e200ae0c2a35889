import { ZodError } from 'zod';

import { getOrInsertComputed } from '../../../lib/collections.js';
import {
  LIST_STATUSES,
  type EntryFields,
  type ImportedEpisode,
  type ImportSource,
} from '../../../lib/import-types.js';
import { getZonedInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { isSameExternalId } from '../../../providers/entries.js';
import { assertWithinLimit } from '../files/limits.js';
import type { Fact, ItemFact } from '../formats/format.js';
import { parseDate, type DateOrder } from './dates.js';
import { getEntryTitle } from './entry-title.js';
import { ProblemList, type ParsedProblem, type RowLocation } from './problem-list.js';

/** A day is stored as this local hour, which stays on that day in most other time zones. */
const HOUR_OF_UNTIMED_DAY = 12;
/** Each id can cost a provider request. */
const MAX_ID_COUNT = 8;
const MAX_TEXT_LENGTH = 1000;

export type DateContext = Pick<Viewer, 'timeZone' | 'now' | 'today'>;

export interface ParsedEntry {
  fields: EntryFields;
  episodes: ImportedEpisode[];
}

export interface ParsedUpload {
  sources: ImportSource[];
  entries: ParsedEntry[];
  problems: ParsedProblem[];
}

interface EntryDraft {
  location: RowLocation;
  fields: EntryFields;
  episodesByKey: Map<string, ImportedEpisode>;
}

/** Of repeat viewings, the first one with a known date is kept. */
function getEarliest(left: number | undefined, right: number | undefined): number | undefined {
  return left === undefined || right === undefined ? (left ?? right) : Math.min(left, right);
}

/** The first row that has a value decides it, except for the fields that rows add up to. */
function addFields(fields: EntryFields, added: EntryFields): void {
  const values = fields as Record<string, unknown>;
  for (const [name, value] of Object.entries(added)) values[name] ??= value;

  const ids = (fields.externalIds ??= []);
  for (const addedId of added.externalIds ?? []) {
    if (!ids.some((id) => isSameExternalId(id, addedId))) ids.push(addedId);
  }
  ids.splice(MAX_ID_COUNT);
  fields.listStatus = LIST_STATUSES.findLast(
    (status) => status === fields.listStatus || status === added.listStatus,
  );
  fields.isFinished ||= added.isFinished === true;
  fields.isLoved ||= added.isLoved === true;
}

function addEpisode(
  { episodesByKey }: EntryDraft,
  episode: ImportedEpisode,
  completedAt?: number,
): void {
  const { season, number, externalId, title, airDate } = episode;
  const key = (number ? [season, number] : [season, externalId?.id, title, airDate]).join();
  const known = episodesByKey.get(key);
  episodesByKey.set(key, {
    season,
    number,
    airDate,
    externalId: known?.externalId ?? externalId,
    title: known?.title ?? title,
    completedAt: getEarliest(known?.completedAt, completedAt),
  });
  assertWithinLimit('episodeCountOfOneTitle', episodesByKey.size);
}

/** Such a text is usually several rows that a stray quotation mark has joined. */
function findOverlongText({
  title,
  alternateTitle,
  authors,
  episode,
}: ItemFact): string | undefined {
  const texts = [title, alternateTitle, authors?.join(), episode?.title];
  return texts.find((text = '') => text.length > MAX_TEXT_LENGTH);
}

/** Merges the facts of all rows into one entry for each title, within the limits of an import. */
export class EntryCollector {
  readonly problems = new ProblemList();
  readonly sources = new Set<ImportSource>();
  readonly dateOrdersByFileName = new Map<string | undefined, DateOrder | undefined>();
  private readonly draftsByKey = new Map<string, EntryDraft>();
  private readonly instantsByDay = new Map<string, number>();
  private rowCount = 0;

  constructor(private readonly dateContext: DateContext) {}

  /** A row that `parseRow` cannot read becomes a problem, with `describeField` of the invalid field. */
  addRow(
    source: ImportSource,
    location: RowLocation,
    parseRow: () => Fact[],
    describeField = (fieldPath: string): string => fieldPath,
  ): void {
    assertWithinLimit('rowCount', ++this.rowCount);
    try {
      for (const fact of parseRow()) {
        if ('key' in fact) this.addFact(source, location, fact);
        else this.problems.addProblem({ ...location, reason: fact.problem, detail: fact.detail });
      }
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      const detail = describeField(error.issues[0]?.path.join('.') ?? '');
      this.problems.addProblem({ ...location, reason: 'row_unreadable', detail });
    }
  }

  /** Call it once, after the last row: a later row can supply the title that an earlier one lacks. */
  finishParsing(): ParsedUpload {
    const entries: ParsedEntry[] = [];
    for (const { location, fields, episodesByKey } of this.draftsByKey.values()) {
      if (getEntryTitle(fields)) entries.push({ fields, episodes: [...episodesByKey.values()] });
      else this.problems.addProblem({ ...location, reason: 'title_missing' });
    }
    return { sources: [...this.sources], entries, problems: this.problems.listProblems() };
  }

  private addFact(source: ImportSource, location: RowLocation, fact: ItemFact): void {
    const overlongText = findOverlongText(fact);
    if (overlongText) {
      this.problems.addProblem({ ...location, reason: 'row_unreadable', detail: overlongText });
      return;
    }
    const { key, episode, dateText, ...fields } = fact;
    const draft = getOrInsertComputed(this.draftsByKey, `${source}:${key}`, (): EntryDraft => ({
      location,
      fields: {},
      episodesByKey: new Map(),
    }));
    assertWithinLimit('titleCount', this.draftsByKey.size);

    const completedAt = dateText ? this.readInstant(dateText, fields.title, location) : undefined;
    addFields(draft.fields, fields);
    if (episode) addEpisode(draft, episode, completedAt);
    else draft.fields.completedAt = getEarliest(draft.fields.completedAt, completedAt);
  }

  /** Returns undefined, and reports why, for a date that is ambiguous, invalid or in the future. */
  private readInstant(
    dateText: string,
    title: string | undefined,
    location: RowLocation,
  ): number | undefined {
    const { timeZone, now, today } = this.dateContext;
    const date = parseDate(dateText, this.dateOrdersByFileName.get(location.fileName));
    // Trakt writes an unknown date as the epoch.
    if ('instant' in date && date.instant <= now) {
      return date.instant === 0 ? undefined : date.instant;
    }
    if ('day' in date && date.day <= today) {
      return getOrInsertComputed(this.instantsByDay, date.day, () =>
        Math.min(getZonedInstant(date.day, HOUR_OF_UNTIMED_DAY, timeZone), now),
      );
    }
    const reason = 'problem' in date ? date.problem : 'date_unreadable';
    this.problems.addProblem({ ...location, reason, title, detail: dateText });
    return undefined;
  }
}
