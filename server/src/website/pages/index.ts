import type { Page } from '../page.js';
import { accountPages } from './account.js';
import { briefPages } from './brief.js';
import { creatorPages } from './creator.js';
import { informationPages } from './information.js';
import { invitePages } from './invite.js';
import { mutationPages } from './mutations.js';
import { myListPages } from './my-list.js';
import { searchPages } from './search.js';
import { settingsPages } from './settings.js';
import { sharedListPages } from './shared-list.js';
import { signInPages } from './sign-in.js';
import { titlePages } from './item.js';
import { unsubscribePages } from './unsubscribe.js';
import { welcomePages } from './welcome.js';

export const pages: Page[] = [
  ...accountPages,
  ...briefPages,
  ...creatorPages,
  ...informationPages,
  ...invitePages,
  ...mutationPages,
  ...myListPages,
  ...searchPages,
  ...settingsPages,
  ...sharedListPages,
  ...signInPages,
  ...titlePages,
  ...unsubscribePages,
  ...welcomePages,
];
