import type { Viewer } from '../../lib/viewer.js';
import { listComingSales } from '../../modules/catalog/events/sales.js';
import type {
  CreatorDetails,
  CreatorEvent,
  CreatorWork,
} from '../../modules/lists/creators/schemas.js';
import { CATEGORY_LABELS, type LabelViewer } from '../../modules/catalog/releases/labels.js';
import { createFollowAction } from './actions.js';
import { CATEGORY_ICONS, createCreatorArtwork, CREATOR_CHIPS } from './artwork.js';
import { joinFacts } from './dates.js';
import { createSaleChips } from './events.js';
import { createItemRow, type Row, type RowSection } from './rows.js';
import type { Hero } from './item.js';

export function createCreatorHero(creator: CreatorDetails): Hero {
  const items = [...creator.upcomingWorks, ...creator.nearbyEvents, ...creator.releasedWorks];
  return {
    artwork: createCreatorArtwork(creator),
    backdropUrl: items.find((item) => item.coverUrl)?.coverUrl ?? creator.imageUrl,
    badge: CREATOR_CHIPS[creator.kind],
    facts: creator.subtitle,
    actions: [createFollowAction({ ...creator, targetType: 'creator' }, `/creators/${creator.id}`)],
  };
}

function createUpcomingWorkRow(item: CreatorWork, viewer: LabelViewer): Row {
  const { category } = item;
  return {
    ...createItemRow(item, viewer),
    detailIcon: CATEGORY_ICONS[category],
    detail: joinFacts([CATEGORY_LABELS[category], item.role]),
  };
}

function createEventRow(event: CreatorEvent, viewer: Viewer): Row {
  const { venueName, title, city, distanceKm } = event;
  return {
    ...createItemRow(event, viewer),
    title: venueName ?? title,
    detailIcon: 'map-pin-fill',
    detail: joinFacts([city, distanceKm !== null && `${Math.max(1, distanceKm)} km`]),
    chips: createSaleChips(listComingSales(event, viewer.now)[0], viewer),
  };
}

function createReleasedWorkRow(item: CreatorWork, viewer: LabelViewer): Row {
  return {
    ...createItemRow(item, viewer),
    detail: item.role ?? null,
    note: String(item.year ?? ''),
  };
}

export function createCreatorSections(creator: CreatorDetails, viewer: Viewer): RowSection[] {
  const { upcomingWorks, nearbyEvents, otherEvents, releasedWorks, locationNames } = creator;
  const eventHeading = locationNames.length === 1 ? `Near ${locationNames.join()}` : 'Near you';
  const sections = [
    { heading: 'Upcoming', rows: upcomingWorks.map((item) => createUpcomingWorkRow(item, viewer)) },
    { heading: eventHeading, rows: nearbyEvents.map((event) => createEventRow(event, viewer)) },
    {
      heading: locationNames.length > 0 ? 'Elsewhere' : 'Live dates',
      rows: otherEvents.map((event) => createEventRow(event, viewer)),
    },
    {
      heading: 'Released',
      isShelf: true,
      rows: releasedWorks.map((item) => createReleasedWorkRow(item, viewer)),
    },
  ];
  return sections.filter(({ rows }) => rows.length > 0);
}

/** Explains the absence of upcoming works or nearby events; null when nothing needs explaining. */
export function describeMissingDates(creator: CreatorDetails): string | null {
  if (!creator.hasDetails || creator.nearbyEvents.length > 0) return null;
  if (creator.otherEventCount === 0) {
    return creator.upcomingWorks.length === 0 ? 'Nothing announced yet.' : null;
  }
  return creator.locationNames.length === 0
    ? 'Want to hear about dates near you?'
    : 'None of the announced live dates is near your places.';
}
