import { createContext, use } from 'react';

export interface MarkScopeRequest {
  episodeCount: number;
  isDone: boolean;
  /** Not called if the user cancels. With `isPersonal`, co-viewers' marks stay as they are. */
  onSelect: (isPersonal: boolean) => void;
}

type RequestMarkScope = (request: MarkScopeRequest) => void;

export const MarkScopeContext = createContext<RequestMarkScope | null>(null);

/** Returns the function that asks whom a bulk mark is for, or null if there are no co-viewers. */
export function useRequestMarkScope(): RequestMarkScope | null {
  return use(MarkScopeContext);
}
