import { createContext, use } from 'react';

import type { ItemLabel, ItemSummary } from '@/lib/api/generated';

/** A summary can be followed before the item's details have loaded. */
export type ActionTarget = ItemLabel | ItemSummary;

export const OpenItemActionsContext = createContext<((item: ActionTarget) => void) | null>(null);

/** Returns the `onLongPress` handler that opens the actions of `item`. */
export function useItemActions(item: ActionTarget): () => void {
  const openActions = use(OpenItemActionsContext);
  return () => openActions?.(item);
}
