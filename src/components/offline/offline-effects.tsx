import { useOfflinePrefetch } from './use-offline-prefetch';
import { useRefusalNotices } from './use-refusal-notices';

/** Mounted once per session. It is a component so that queue changes do not re-render its parent. */
export function OfflineEffects(): null {
  useOfflinePrefetch();
  useRefusalNotices();
  return null;
}
