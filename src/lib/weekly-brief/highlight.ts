import type { BriefEntry, WeeklyBriefDay } from '@/lib/api/generated';

function isPremiere({ type, episodeNumber }: BriefEntry): boolean {
  return type !== 'episode' || episodeNumber === 1;
}

/** Returns the next premiere from `today` on, else the next episode. It skips muted items. */
export function findHighlight(days: WeeklyBriefDay[], today: string): BriefEntry | undefined {
  const releases = days
    .filter((day) => day.date >= today)
    .flatMap((day) => day.releases)
    .filter((release) => !release.isMuted);
  return releases.find(isPremiere) ?? releases.at(0);
}
