import type { Category, Progress } from '@/lib/api/generated';

export const FINISHED_LABELS: Record<Category, string> = {
  tv: 'Watched',
  movie: 'Watched',
  book: 'Read',
  music: 'Listened',
  game: 'Played',
  event: 'Attended',
};

/** Returns "Seen 3 of 8", "Caught up" or the category's finished label. Null without progress. */
export function formatProgress(
  category: Category,
  { airedCount, watchedCount, isFinished }: Progress,
): string | null {
  if (isFinished) return FINISHED_LABELS[category];
  if (airedCount === 0) return null;
  return watchedCount < airedCount ? `Seen ${watchedCount} of ${airedCount}` : 'Caught up';
}
