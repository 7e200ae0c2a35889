import {
  putCustomItem,
  type Alert,
  type ItemSummary,
  type PutCustomItemData,
} from '@/lib/api/generated';
import { getExactDate } from '@/lib/format/releases';

import type { MutationDefinition, MutationRequest, MutationTarget } from './definition';
import { createFollowMutation } from './follow';
import { createFollowEffects } from './follow-effects';

export interface CustomItemMutation extends MutationTarget {
  kind: 'custom_item';
  fields: Omit<PutCustomItemData['body'], keyof MutationRequest['body']>;
  summary: ItemSummary;
  /** The alert for a future day, which the device schedules without the server. */
  alert: Alert | null;
}

/** An alert for an unchanged date is kept, because on the release day there is no new `alert`. */
export function updateReleaseAlert(
  alerts: Alert[],
  { summary, alert }: Pick<CustomItemMutation, 'summary' | 'alert'>,
): Alert[] {
  const date = getExactDate(summary.nextRelease ?? summary.latestRelease);
  const otherAlerts = alerts.filter(({ itemId }) => itemId !== summary.id);
  const itemAlert =
    alerts.find(({ itemId, localDate }) => itemId === summary.id && localDate === date) ?? alert;
  return itemAlert ? [...otherAlerts, { ...itemAlert, title: summary.title }] : otherAlerts;
}

const effects = createFollowEffects<CustomItemMutation>(({ summary }) => [
  createFollowMutation(summary, true),
]);

export const customItemDefinition: MutationDefinition<CustomItemMutation> = {
  ...effects,
  send: ({ fields }, request) =>
    putCustomItem({ ...request, body: { ...request.body, ...fields } }),
  apply: { ...effects.apply, alerts: updateReleaseAlert },
};
