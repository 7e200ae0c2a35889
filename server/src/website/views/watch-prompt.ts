import type { WatchPrompt } from '../../modules/alerts/watch-prompts/schemas.js';
import type { Action } from './actions.js';
import { createItemArtwork, type Artwork } from './artwork.js';
import { joinFacts } from './dates.js';
import { formatNames } from './people.js';

interface WatchPromptCard {
  artwork: Artwork;
  heading: string;
  detail: string;
  actions: Action[];
}

export function createWatchPromptCard({ alert, item, coViewers }: WatchPrompt): WatchPromptCard {
  const path = `/titles/${item.id}/watch-prompt-answer`;
  const fields = { ...alert.prompt, returnTo: '/' };
  return {
    artwork: createItemArtwork(item),
    heading: alert.title,
    detail: joinFacts([
      alert.body,
      coViewers.length > 0 && `also marks it for ${formatNames(coViewers)}`,
    ]),
    actions: [
      { path, fields: { ...fields, isWatched: true }, label: 'Yes', tone: 'primary' },
      { path, fields: { ...fields, isWatched: false }, label: 'Not Yet' },
    ],
  };
}
