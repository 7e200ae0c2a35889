import type { ApiClient } from '@/lib/api/api-client';
import { ApiError } from '@/lib/api/api-error';
import { createImport, type LetterboxdKind } from '@/lib/api/generated';
import { MAX_IMPORT_UPLOAD_BYTES } from '@/lib/api/generated/constants.gen';
import type { PickedFile } from '@/services/file-picker';

/** Covers the largest upload on a slow connection, and its parsing. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface ImportUpload {
  files: PickedFile[];
  text?: string;
  password?: string;
  letterboxdKind?: LetterboxdKind;
}

/** The generated serializer would turn React Native's file references into JSON. */
function createFormData({ files, ...fields }: ImportUpload): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  for (const { formValue, name } of files) formData.append('files', formValue, name);
  return formData;
}

/** Returns the id of the new import. */
export async function uploadImport(client: ApiClient, upload: ImportUpload): Promise<string> {
  const sizeBytes = upload.files.reduce((sum, file) => sum + (file.sizeBytes ?? 0), 0);
  if (sizeBytes > MAX_IMPORT_UPLOAD_BYTES) {
    throw new ApiError(
      'import_too_large',
      413,
      `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_UPLOAD_BYTES}`,
    );
  }
  const { data } = await createImport({
    client,
    body: {},
    bodySerializer: () => createFormData(upload),
    // Outside a browser, axios would label the body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data.id;
}
