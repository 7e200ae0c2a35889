import { startImport } from '../../commands/imports/start-import.js';
import { HttpError } from '../../http/errors.js';
import { RUNNING_STATUSES } from '../../modules/imports/records/policy.js';
import { listImports } from '../../modules/imports/records/queries.js';
import { importUploadSchema } from '../../modules/imports/records/schemas.js';
import type { PageInput, PageResult } from '../page.js';
import { SOURCE_GUIDES, SOURCE_NAMES, UPLOAD_ERROR_TEXTS } from '../views/import-text.js';
import { createImportRow } from '../views/import.js';

async function createUploadView(
  { context, viewer }: PageInput,
  refusal?: { error: HttpError; text?: string },
): Promise<PageResult> {
  const imports = await listImports(context.database, viewer);
  const runningImport = imports.find(({ status }) => RUNNING_STATUSES.includes(status));
  if (runningImport && !refusal) return { redirectTo: `/imports/${runningImport.id}` };
  return {
    template: 'import-upload',
    title: 'Import',
    status: refusal?.error.status,
    data: {
      guides: SOURCE_GUIDES.map((guide) => ({ ...guide, name: SOURCE_NAMES[guide.source] })),
      rows: imports.map((summary) => createImportRow(summary, viewer)),
      text: refusal?.text ?? '',
      error: refusal && UPLOAD_ERROR_TEXTS[refusal.error.code],
      isKindRequired: refusal?.error.code === 'import_kind_required',
    },
  };
}

export function showUploadForm(input: PageInput): Promise<PageResult> {
  return createUploadView(input);
}

export async function submitUploadForm(input: PageInput): Promise<PageResult> {
  const upload = importUploadSchema.parse(input.request.body);
  try {
    return { redirectTo: `/imports/${await startImport(input.context, input.viewer, upload)}` };
  } catch (error) {
    if (!(error instanceof HttpError && error.code in UPLOAD_ERROR_TEXTS)) throw error;
    return createUploadView(input, { error, text: upload.text });
  }
}
