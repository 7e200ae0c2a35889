import type { SessionContext } from '@/lib/session/session-context';

import type { QueueStore } from './queue-store';

/** Keeps `clockOffsetMs` in `store` consistent with each response's `Server-Time`. Returns `stop`. */
export function trackClockOffset(
  { client, services: { clock } }: SessionContext,
  store: QueueStore,
): () => void {
  const { interceptors } = client.instance;
  const sentAtByRequest = new WeakMap<object, number>();

  const requestInterceptorId = interceptors.request.use((request) => {
    sentAtByRequest.set(request, clock.getNow());
    return request;
  });
  const responseInterceptorId = interceptors.response.use((response) => {
    const serverTime = Date.parse(response.headers['server-time']);
    const sentAt = sentAtByRequest.get(response.config);
    if (sentAt === undefined || Number.isNaN(serverTime)) return response;

    // The server read its clock between `sentAt` and now, so latency never moves a right offset.
    const minOffsetMs = serverTime - clock.getNow();
    const maxOffsetMs = serverTime - sentAt;
    const storedOffsetMs = store.getState().clockOffsetMs;
    const clockOffsetMs = Math.min(Math.max(storedOffsetMs, minOffsetMs), maxOffsetMs);
    if (clockOffsetMs !== storedOffsetMs) store.setState({ clockOffsetMs });
    return response;
  });

  return () => {
    interceptors.request.eject(requestInterceptorId);
    interceptors.response.eject(responseInterceptorId);
  };
}
