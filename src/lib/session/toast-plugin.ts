import { dismissToasts } from '@/lib/toast';

import type { SessionPlugin } from './session';

/** Removes a session's toasts when it ends, because their actions belong to its account. */
export const toastPlugin: SessionPlugin = { start: () => dismissToasts };
