import { HttpError } from '../../../http/errors.js';

const LIMITS = {
  unpackedByteCount: 250 * 2 ** 20,
  archiveMemberCount: 10_000,
  rowCount: 500_000,
  titleCount: 20_000,
  /** Above the longest daily soap. One entry is stored by one write. */
  episodeCountOfOneTitle: 25_000,
  /** Also bounds a run of blank lines. */
  recordLength: 2 ** 20,
};

export function assertWithinLimit(name: keyof typeof LIMITS, value: number): void {
  if (value > LIMITS[name]) {
    throw new HttpError('import_too_large', `${name} exceeds limit ${LIMITS[name]}`);
  }
}
