import {
  BlobReader,
  ERR_ENCRYPTED,
  ERR_ENCRYPTED_CENTRAL_DIRECTORY,
  ERR_INVALID_UNCOMPRESSED_SIZE,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js';

import { HttpError } from '../../../http/errors.js';
import { assertWithinLimit } from './limits.js';
import type { SourceFile } from './text.js';

/** The members that hold titles. A folder that is zipped again adds directories before them. */
const TITLE_MEMBER_PATTERNS = [
  /\/(?:tracking-prod-records|followed_tv_show|lists-prod-lists|tvtime-)[^/]*\.csv$/,
  /\/(?:watchlist|watched|ratings|diary|reviews|likes\/films|lists\/|goodreads)[^/]*\.csv$/,
  /\/(?:lists[-/](?:watchlist|favorites|list-)|watched[-/]|ratings-(?:movies|shows))[^/]*\.json$/,
  /\/(?:hidden-(?:progress-watched|calendar)[^a-z/]*|_errors|morrow[^/]*)\.json$/,
];
const EXCLUDED_MEMBER_PATTERN =
  /\/(?:deleted|orphaned|__macosx)\/|\/(?:\.|likes\/reviews|profile|user[-_.]|network-)[^/]*$/;

const pathCollator = new Intl.Collator('en', { numeric: true });

/** Some Windows tools write backslashes. */
function getMemberPath({ filename }: FileEntry): string {
  return filename.replaceAll('\\', '/');
}

function hasPath(member: FileEntry, pattern: RegExp): boolean {
  return pattern.test(`/${getMemberPath(member).toLowerCase()}`);
}

/** An archive without a known member is a user's own, with files whose names say nothing. */
function filterMembers(members: FileEntry[]): FileEntry[] {
  const allowedMembers = members.filter((member) => !hasPath(member, EXCLUDED_MEMBER_PATTERN));
  const titleMembers = allowedMembers.filter((member) =>
    TITLE_MEMBER_PATTERNS.some((pattern) => hasPath(member, pattern)),
  );
  return titleMembers.length > 0
    ? titleMembers
    : allowedMembers.filter((member) => hasPath(member, /\.(?:csv|json)$/));
}

/** A wrong ZipCrypto password can pass the first check, and then fails like damaged data. */
function convertZipError(error: unknown, path: string, isEncrypted = false): HttpError {
  if (error instanceof HttpError) return error;
  const message = error instanceof Error ? error.message : String(error);
  if ([ERR_ENCRYPTED, ERR_ENCRYPTED_CENTRAL_DIRECTORY].includes(message)) {
    return new HttpError('import_password_required', `"${path}" is encrypted; send password`);
  }
  if (isEncrypted) {
    return new HttpError('import_password_invalid', `password does not decrypt "${path}"`);
  }
  return message === ERR_INVALID_UNCOMPRESSED_SIZE
    ? new HttpError('import_too_large', `"${path}" unpacks to more than its declared size`)
    : new HttpError('import_file_damaged', `"${path}" cannot be unpacked: ${message}`);
}

async function* readMember(member: FileEntry, password?: string): AsyncGenerator<Uint8Array> {
  try {
    yield* member.createReadable({ password, checkCrc32: true });
  } catch (error) {
    throw convertZipError(error, member.filename, member.encrypted);
  }
}

/** Lists the members to import. Reading one fails as soon as it exceeds its declared `byteCount`. */
export async function listArchiveFiles(archive: File, password?: string): Promise<SourceFile[]> {
  const members: FileEntry[] = [];
  let memberCount = 0;
  try {
    const reader = new ZipReader(new BlobReader(archive), { useWebWorkers: false });
    for await (const member of reader.getEntriesGenerator()) {
      assertWithinLimit('archiveMemberCount', ++memberCount);
      if (!member.directory) members.push(member);
    }
  } catch (error) {
    throw convertZipError(error, archive.name);
  }
  return filterMembers(members)
    .map((member) => ({
      path: getMemberPath(member),
      byteCount: member.uncompressedSize,
      readBytes: () => readMember(member, password),
    }))
    .sort((left, right) => pathCollator.compare(left.path, right.path));
}
