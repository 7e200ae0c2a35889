import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DATA_DIRECTORY } from '../dev/settings.js';
import { openDatabase } from '../src/database/database.js';
import { attachGazetteer } from '../src/modules/catalog/cities/gazetteer-service.js';

/** Builds once what every worker needs: a migrated database, the gazetteer and the compiled server. */
export async function setup(project) {
  const directory = mkdtempSync(path.join(tmpdir(), 'morrow-test-'));
  const templatePath = path.join(directory, 'template.sqlite');
  const database = await openDatabase(templatePath);
  await attachGazetteer(database, DATA_DIRECTORY);
  await database.close();
  project.provide('templateDatabasePath', templatePath);

  const buildDirectory = path.join(directory, 'build');
  execFileSync(process.execPath, [
    path.join(import.meta.dirname, 'compile-server.js'),
    buildDirectory,
  ]);
  project.provide('buildDirectory', buildDirectory);
  return () => rmSync(directory, { recursive: true });
}
