import type { Page } from '../page.js';
import { briefPages } from './brief.js';
import { informationPages } from './information.js';
import { mutationPages } from './mutations.js';
import { myListPages } from './my-list.js';
import { settingsPages } from './settings.js';
import { signInPages } from './sign-in.js';
import { titlePages } from './title.js';
import { welcomePages } from './welcome.js';

export const pages: Page[] = [
  ...briefPages,
  ...informationPages,
  ...mutationPages,
  ...myListPages,
  ...settingsPages,
  ...signInPages,
  ...titlePages,
  ...welcomePages,
];
