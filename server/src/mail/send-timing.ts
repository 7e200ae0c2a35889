import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { MailMessage, MailTransport } from './transport.js';

const MAX_SAMPLE_COUNT = 10;
/** Applies until the process has sent its first email. */
const DEFAULT_DURATION_MS = 500;

const recentDurationsMs = new WeakMap<MailTransport, number[]>();

/** Sends `message` and records the duration for `waitForSendDuration`. */
export async function sendTimedMail(transport: MailTransport, message: MailMessage): Promise<void> {
  const startTime = performance.now();
  await transport.sendMail(message);
  const durationsMs = [performance.now() - startTime, ...(recentDurationsMs.get(transport) ?? [])];
  recentDurationsMs.set(transport, durationsMs.slice(0, MAX_SAMPLE_COUNT));
}

/** Takes as long as a recent send through `transport`. */
export function waitForSendDuration(transport: MailTransport): Promise<void> {
  const durationsMs = recentDurationsMs.get(transport) ?? [DEFAULT_DURATION_MS];
  return setTimeout(durationsMs[randomInt(durationsMs.length)]);
}
