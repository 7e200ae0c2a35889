import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns the path of `fileName` in a new directory, which is deleted when the test ends. */
export function createTemporaryPath(fileName: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'morrow-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return path.join(directory, fileName);
}
