import { z } from 'zod';

import {
  cancelImport,
  confirmImport,
  keepImportEntry,
  matchImportEntry,
  retryImport,
  updateFollowSelection,
  skipImportEntry,
  undoImport,
} from '../../commands/imports/review-import.js';
import { HttpError, type ErrorCode } from '../../http/errors.js';
import { IMPORT_UNDO_DAY_COUNT } from '../../lib/shared-limits.js';
import {
  entryCategorySchema,
  entryMatchSchema,
  entryParamsSchema,
  followSelectionSchema,
} from '../../modules/imports/records/schemas.js';
import { requireProfile, type Page, type PageInput } from '../page.js';
import { readPathId, readReturnPath } from '../paths.js';
import { showImportEntry } from './import-entry.js';
import { showImport } from './import-review.js';
import { showUploadForm, submitUploadForm } from './import-upload.js';

const selectionFormSchema = followSelectionSchema.extend({ isSelected: z.stringbool() });

/** These refusals return to the import's page, which shows its current state. */
const REFUSAL_TEXTS: Partial<Record<ErrorCode, string>> = {
  stale_value: 'This import has moved on, so nothing was changed.',
  follow_limit_reached: 'Your free follows are used up. Untick another title first.',
  undo_expired: `An import can be undone for ${IMPORT_UNDO_DAY_COUNT} days.`,
};

function defineImportForm(
  pathSuffix: string,
  submit: (input: PageInput, id: string) => Promise<void>,
): Page {
  return {
    method: 'post',
    path: `/imports/:id/${pathSuffix}`,
    handle: requireProfile(async (input) => {
      const id = readPathId(input.request);
      const redirectTo = readReturnPath(input.request.body);
      try {
        await submit(input, id);
        return { redirectTo };
      } catch (error) {
        const text = error instanceof HttpError && REFUSAL_TEXTS[error.code];
        if (!text) throw error;
        return { redirectTo, flash: { text } };
      }
    }),
  };
}

export const importPages: Page[] = [
  { method: 'get', path: '/import', handle: requireProfile(showUploadForm) },
  { method: 'post', path: '/import', hasUploads: true, handle: requireProfile(submitUploadForm) },
  { method: 'get', path: '/imports/:id', handle: requireProfile(showImport) },
  { method: 'get', path: '/imports/:id/entries/:entryId', handle: requireProfile(showImportEntry) },
  defineImportForm('entries/:entryId/match', ({ context, viewer, request }) =>
    matchImportEntry(
      context,
      viewer,
      entryParamsSchema.parse(request.params),
      entryMatchSchema.parse(request.body),
    ),
  ),
  defineImportForm('entries/:entryId/custom-item', ({ context, viewer, request }) =>
    keepImportEntry(
      context,
      viewer,
      entryParamsSchema.parse(request.params),
      entryCategorySchema.parse(request.body).category,
    ),
  ),
  defineImportForm('entries/:entryId/skip', ({ context, viewer, request }) =>
    skipImportEntry(context, viewer, entryParamsSchema.parse(request.params)),
  ),
  defineImportForm('follows', ({ context, viewer, request }, id) =>
    updateFollowSelection(context, viewer, id, selectionFormSchema.parse(request.body)),
  ),
  defineImportForm('retry', ({ context, viewer }, id) => retryImport(context, viewer, id)),
  defineImportForm('confirm', ({ context, viewer }, id) => confirmImport(context, viewer, id)),
  defineImportForm('cancel', ({ context, viewer }, id) => cancelImport(context, viewer, id)),
  defineImportForm('undo', ({ context, viewer }, id) => undoImport(context, viewer, id)),
];
