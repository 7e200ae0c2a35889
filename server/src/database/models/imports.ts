import type { TargetType } from '../../lib/catalog-enums.js';
import type {
  EntryFields,
  EntryReason,
  EntryStatus,
  ImportContents,
  ImportedEpisode,
  ImportedProgress,
  ImportFollowKind,
  ImportResult,
  ImportStatus,
  MatchedEpisode,
  ProblemReason,
} from '../../lib/import-types.js';
import {
  addDefault,
  allowNull,
  belongsTo,
  BOOLEAN,
  defineEnum,
  defineJson,
  INTEGER,
  SERIAL_KEY,
  TEXT,
  UUID_KEY,
  type RowOf,
} from '../table.js';

export const IMPORT_TABLES = {
  Import: {
    name: 'imports',
    columns: {
      id: UUID_KEY,
      userId: TEXT,
      /** No client sees `storing`, which lasts while the upload request inserts the entries. */
      status: defineEnum<ImportStatus | 'storing'>(),
      contents: defineJson<ImportContents>(),
      result: allowNull(defineJson<ImportResult>()),
      /** Each batch is one mutation; see `getBatchMutationId`. */
      appliedBatchCount: addDefault(INTEGER, 0),
      createdAt: INTEGER,
      confirmedAt: allowNull(INTEGER),
      expiresAt: INTEGER,
    },
    associations: { user: belongsTo('User', 'userId') },
  },
  /** One title in the uploaded files. `id` is in the order of the files. */
  ImportEntry: {
    name: 'import_entries',
    columns: {
      id: SERIAL_KEY,
      importId: TEXT,
      status: addDefault(defineEnum<EntryStatus>(), 'pending'),
      reason: allowNull(defineEnum<EntryReason>()),
      targetType: allowNull(defineEnum<TargetType>()),
      targetId: allowNull(TEXT),
      /** Whether applying the entry marks and loves its target. `fields` has what the files say. */
      isFinished: addDefault(BOOLEAN, false),
      isLoved: addDefault(BOOLEAN, false),
      episodeCount: INTEGER,
      matchedEpisodeCount: addDefault(INTEGER, 0),
      /** The index in `episodeMarks` at which the next batch continues. */
      appliedEpisodeCount: addDefault(INTEGER, 0),
      isApplied: addDefault(BOOLEAN, false),
      failureCount: addDefault(INTEGER, 0),
      retryAt: addDefault(INTEGER, 0),
      candidates: addDefault(defineJson<{ targetType: TargetType; id: string }[]>(), []),
      fields: defineJson<EntryFields>(),
      episodeMarks: addDefault(defineJson<MatchedEpisode[]>(), []),
      episodes: defineJson<ImportedEpisode[]>(),
    },
    associations: { import: belongsTo('Import', 'importId') },
  },
  /** A follow that an entry offers. Several entries can offer one target. */
  ImportFollow: {
    name: 'import_follows',
    columns: {
      id: SERIAL_KEY,
      importId: TEXT,
      entryId: INTEGER,
      kind: defineEnum<ImportFollowKind>(),
      targetType: defineEnum<TargetType>(),
      targetId: TEXT,
      sortKey: TEXT,
      /** Whether it is selected by default, as far as the plan's limit allows. */
      isRecommended: BOOLEAN,
      isSelected: addDefault(BOOLEAN, false),
      progress: allowNull(defineJson<ImportedProgress>()),
    },
    associations: {
      import: belongsTo('Import', 'importId'),
      entry: belongsTo('ImportEntry', 'entryId'),
    },
  },
  ImportProblem: {
    name: 'import_problems',
    columns: {
      id: SERIAL_KEY,
      importId: TEXT,
      /** Set on a problem that depends on the entry's match. */
      entryId: allowNull(INTEGER),
      reason: defineEnum<ProblemReason>(),
      title: allowNull(TEXT),
      fileName: allowNull(TEXT),
      rowNumber: allowNull(INTEGER),
      detail: allowNull(TEXT),
      count: addDefault(INTEGER, 1),
    },
    associations: {
      import: belongsTo('Import', 'importId'),
      entry: belongsTo('ImportEntry', 'entryId'),
    },
  },
};

export type StoredImport = RowOf<typeof IMPORT_TABLES.Import>;
export type StoredImportEntry = RowOf<typeof IMPORT_TABLES.ImportEntry>;
export type StoredImportFollow = RowOf<typeof IMPORT_TABLES.ImportFollow>;
export type StoredImportProblem = RowOf<typeof IMPORT_TABLES.ImportProblem>;
