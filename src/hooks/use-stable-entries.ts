import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { UpNextEntry } from '@/lib/api/generated';
import { countRemaining } from '@/lib/up-next/progress';

export interface StableEntries {
  entries: UpNextEntry[];
  /** Call it before a mark. Every row then keeps its position, even once it is finished. */
  freezeOrder: () => void;
  releaseOrder: () => void;
}

interface FrozenList {
  listKey: string;
  /** The `currentEntries` that `entries` were last merged with. */
  source: UpNextEntry[];
  entries: UpNextEntry[];
}

/** Updates `frozenEntries` in place, and appends the unfinished entries that are new. */
function mergeEntries(frozenEntries: UpNextEntry[], currentEntries: UpNextEntry[]): UpNextEntry[] {
  const entriesById = new Map(frozenEntries.map((entry) => [entry.item.id, entry]));
  for (const entry of currentEntries) {
    const frozenEntry = entriesById.get(entry.item.id);
    if (frozenEntry) entriesById.set(entry.item.id, { ...entry, section: frozenEntry.section });
    else if (countRemaining(entry) > 0) entriesById.set(entry.item.id, entry);
  }
  return [...entriesById.values()];
}

/** A frozen order lasts until `listKey` changes or the user leaves the screen or the app. */
export function useStableEntries(currentEntries: UpNextEntry[], listKey: string): StableEntries {
  const [frozenList, setFrozenList] = useState<FrozenList | null>(null);
  const entries = mergeEntries(frozenList?.entries ?? [], currentEntries);
  const freezeOrder = (): void => setFrozenList({ listKey, source: currentEntries, entries });
  const releaseOrder = useCallback(() => setFrozenList(null), []);

  if (frozenList && frozenList.listKey !== listKey) releaseOrder();
  else if (frozenList && frozenList.source !== currentEntries) freezeOrder();

  useFocusEffect(
    useCallback(() => {
      releaseOrder();
      return focusManager.subscribe(releaseOrder);
    }, [releaseOrder]),
  );
  return { entries, freezeOrder, releaseOrder };
}
