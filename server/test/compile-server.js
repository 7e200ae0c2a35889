import { buildSync } from 'esbuild';
import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

// Compiles the server into the directory that the first argument names, for the tests that start
// it as a process. Loading TypeScript through tsx would add seconds to each start.
const outputDirectory = path.resolve(process.argv[2]);
process.chdir(path.join(import.meta.dirname, '..'));

buildSync({
  entryPoints: ['src/**/*.ts', 'dev/**/*.ts', 'migrations/*.ts', 'test/faults/*.ts'],
  absWorkingDir: process.cwd(),
  outdir: outputDirectory,
});
for (const name of ['src', 'dev', 'package.json']) {
  cpSync(name, path.join(outputDirectory, name), {
    recursive: true,
    filter: (sourcePath) => path.extname(sourcePath) !== '.ts',
  });
}
mkdirSync('data', { recursive: true });
for (const name of ['data', 'node_modules']) {
  symlinkSync(path.resolve(name), path.join(outputDirectory, name));
}
