import { createContext, use } from 'react';

import type { AppRuntime } from '@/lib/runtime/app-runtime';
import type { AppServices } from '@/services/app-services';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}
