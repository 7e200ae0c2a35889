import express, { Router } from 'express';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { getOrInsertComputed } from '../lib/collections.js';
import { hashToken } from '../lib/tokens.js';

/** In cascade order. */
const STYLE_NAMES = [
  'base',
  'layout',
  'splash',
  'controls',
  'forms',
  'rows',
  'cards',
  'details',
  'messages',
  'imports',
];

const { resolve: resolvePackageFile } = createRequire(import.meta.url);
const fontStylePath = resolvePackageFile('@fontsource-variable/archivo/index.css');
const publicDirectory = path.join(import.meta.dirname, 'public');

const stylesheet = [
  fontStylePath,
  ...STYLE_NAMES.map((name) => path.join(import.meta.dirname, 'styles', `${name}.css`)),
]
  .map((filePath) => readFileSync(filePath, 'utf8'))
  .join('\n');

/** Changes with the content, so that browsers can cache the stylesheet indefinitely. */
export const STYLESHEET_PATH = `/assets/site-${hashToken(stylesheet).slice(0, 12)}.css`;

export function createAssetRouter(): Router {
  const fontDirectory = path.join(path.dirname(fontStylePath), 'files');
  return Router()
    .get(STYLESHEET_PATH, (_request, response) =>
      response
        .type('css')
        .set('Cache-Control', 'public, max-age=31536000, immutable')
        .send(stylesheet),
    )
    .use('/assets/files', express.static(fontDirectory, { maxAge: '30d' }))
    .use('/assets', express.static(publicDirectory, { maxAge: '1d' }));
}

const iconMarkupByName = new Map<string, string>();

/** Returns inline SVG for the Phosphor file `name`, such as `heart`, `heart-fill` or `plus-bold`. */
export function renderIcon(name: string): string {
  return getOrInsertComputed(iconMarkupByName, name, () => {
    const weight = /-(bold|fill)$/.exec(name)?.[1] ?? 'regular';
    const filePath = resolvePackageFile(`@phosphor-icons/core/${weight}/${name}.svg`);
    return readFileSync(filePath, 'utf8').replace('<svg', '<svg class="icon" aria-hidden="true"');
  });
}
