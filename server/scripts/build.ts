import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const TARGETS = {
  release: { project: 'tsconfig.build.json', outputDirectory: 'dist' },
  // The benchmark runs compiled, because a TypeScript loader would count toward peak memory.
  bench: { project: 'tsconfig.json', outputDirectory: 'data/build' },
};
const EMIT_OPTIONS = ['--noEmit', 'false', '--incremental', 'false', '--noCheck', '--rootDir', '.'];

const { project, outputDirectory } = TARGETS[z.enum(['release', 'bench']).parse(process.argv[2])];

rmSync(outputDirectory, { recursive: true, force: true });
execFileSync('tsc', ['--project', project, '--outDir', outputDirectory, ...EMIT_OPTIONS], {
  stdio: 'inherit',
});
// Templates, styles and public files are read relative to the modules that use them.
cpSync('src', path.join(outputDirectory, 'src'), {
  recursive: true,
  filter: (sourcePath) => !['.ts', '.json'].includes(path.extname(sourcePath)),
});
