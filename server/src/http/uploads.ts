import type { Request } from 'express';
import formidable from 'formidable';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import querystring from 'node:querystring';

import type { Config } from '../config.js';
import { MAX_IMPORT_UPLOAD_BYTES } from '../lib/shared-limits.js';
import { HttpError } from './errors.js';

const MAX_FILE_COUNT = 500;
const MAX_FIELD_BYTES = 2 * 2 ** 20;

function getUploadRoot({ databasePath }: Config): string {
  return `${databasePath}-uploads`;
}

function createSizeError(): HttpError {
  return new HttpError(
    'import_too_large',
    `The upload exceeds ${MAX_IMPORT_UPLOAD_BYTES} bytes, ${MAX_FILE_COUNT} files or ${MAX_FIELD_BYTES} bytes of text`,
  );
}

/** Returns the text fields that are not empty, and `files`, which are backed by `uploadDirectory`. */
async function readMultipartBody(request: Request, uploadDirectory: string): Promise<object> {
  if (Number(request.get('content-length')) > MAX_IMPORT_UPLOAD_BYTES + MAX_FIELD_BYTES) {
    throw createSizeError();
  }
  await mkdir(uploadDirectory, { recursive: true, mode: 0o700 });
  const form = formidable({
    uploadDir: uploadDirectory,
    maxFiles: MAX_FILE_COUNT,
    maxTotalFileSize: MAX_IMPORT_UPLOAD_BYTES,
    maxFieldsSize: MAX_FIELD_BYTES,
    allowEmptyFiles: true,
    minFileSize: 0,
    // A browser sends a file input without a selection as a file without a name.
    filter: ({ originalFilename }) => Boolean(originalFilename),
  });
  // `parse` lists the files in the order in which their writes finish, which varies.
  const uploads: formidable.File[] = [];
  form.on('fileBegin', (fieldName, upload) => {
    if (fieldName === 'files') uploads.push(upload);
  });
  const [fields] = await form.parse(request).catch((error: unknown) => {
    request.resume();
    throw (error as { httpCode?: number }).httpCode === 413
      ? createSizeError()
      : new HttpError('invalid_request', 'The multipart body is malformed or incomplete');
  });
  const files = await Promise.all(
    uploads.map(
      // React Native percent-encodes a file's name.
      async ({ filepath, originalFilename }) =>
        new File([await openAsBlob(filepath)], querystring.unescape(originalFilename ?? '')),
    ),
  );
  const textFields = Object.entries(fields).flatMap(([name, values]) =>
    values?.[0] ? [[name, values[0]] as const] : [],
  );
  return { ...Object.fromEntries(textFields), files };
}

/** Sets `request.body` from a multipart request, runs `handle`, and deletes the uploaded files. */
export async function runWithUploads<Result>(
  config: Config,
  request: Request,
  handle: () => Promise<Result>,
): Promise<Result> {
  if (!request.is('multipart/form-data')) return handle();
  const uploadDirectory = path.join(getUploadRoot(config), randomUUID());
  try {
    request.body = await readMultipartBody(request, uploadDirectory);
    return await handle();
  } finally {
    await rm(uploadDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Deletes the files that a killed process left. Call it before the server listens. */
export function deleteAbandonedUploads(config: Config): Promise<void> {
  return rm(getUploadRoot(config), { recursive: true, force: true });
}
