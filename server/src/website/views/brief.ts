import { normalizeText } from '../../lib/text.js';
import type { Viewer } from '../../lib/viewer.js';
import type { BriefRelease } from '../../modules/lists/brief/schemas.js';
import type { Chip } from './artwork.js';
import { joinFacts } from './dates.js';
import { createSaleChips } from './events.js';
import { formatNames } from './people.js';
import { createReleaseRow, FINISHED_LABELS, type Row } from './rows.js';

const MAX_CONSECUTIVE_CARD_COUNT = 2;

interface BriefRow extends Row {
  /** Rendered by `templates/partials/backdrop-card.eta` instead of as a row or a cover. */
  isCard: boolean;
  backdropUrl: string | null;
  doneLabel: string | null;
}

function listChips({ event, coViewers }: BriefRelease, viewer: Viewer): Chip[] {
  const chips = createSaleChips(event?.nextSale, viewer);
  if (coViewers.length > 0) chips.push({ label: `With ${formatNames(coViewers)}` });
  return chips;
}

export function createBriefRow(entry: BriefRelease, viewer: Viewer, isCard = false): BriefRow {
  const { category, title, subtitle, episodes } = entry;
  const row = createReleaseRow({ ...entry, id: entry.itemId }, entry, viewer);
  const isDone =
    episodes.length > 0 ? episodes.every((episode) => episode.isDone) : entry.isFinished;
  const performerName = entry.event?.performerName ?? '';
  return {
    ...row,
    detail: joinFacts([
      !normalizeText(title).includes(normalizeText(performerName)) && performerName,
      row.detail,
      isCard && category === 'tv' && subtitle,
    ]),
    chips: listChips(entry, viewer),
    isCard,
    backdropUrl: entry.backdropUrl,
    doneLabel: isDone ? FINISHED_LABELS[category] : null,
  };
}

function isPremiere({ type, episodeNumber }: BriefRelease): boolean {
  return episodeNumber === 1 || type === 'season' || type === 'theatrical' || type === 'streaming';
}

/** Gives a card to each premiere that does not follow two other cards. */
export function createUpcomingRows(entries: BriefRelease[], viewer: Viewer): BriefRow[] {
  let cardCount = 0;
  return entries.map((entry) => {
    const isCard = isPremiere(entry) && cardCount < MAX_CONSECUTIVE_CARD_COUNT;
    cardCount = isCard ? cardCount + 1 : 0;
    return createBriefRow(entry, viewer, isCard);
  });
}
