import { LRUCache } from 'lru-cache';

const MAX_KEY_COUNT = 10_000;

/** Counts one use by `key` at `now` and returns true, or returns false if that exceeds the limit. */
export type ConsumeLimit = (key: string, now: number) => boolean;

/** Allows each key `limit` uses in any `windowMs`. The counts are held in memory. */
export function createSlidingWindowLimit(limit: number, windowMs: number): ConsumeLimit {
  const instantsByKey = new LRUCache<string, number[]>({ max: MAX_KEY_COUNT });

  return (key, now) => {
    const instants = (instantsByKey.get(key) ?? []).filter(
      (instant) => instant > now - windowMs && instant <= now,
    );
    if (instants.length >= limit) return false;
    instantsByKey.set(key, [...instants, now]);
    return true;
  };
}
