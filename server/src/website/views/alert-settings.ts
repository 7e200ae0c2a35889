import { SWITCHABLE_ALERT_KINDS, type SwitchableAlertKind } from '../../lib/user-enums.js';
import { formatTime } from '../../modules/catalog/releases/labels.js';
import { isPaidAlertKind } from '../../modules/accounts/users/policy.js';
import type { CurrentUser } from '../../modules/accounts/users/schemas.js';
import type { FormValues } from '../form-changes.js';
import type { SelectOption } from './profile-form.js';

interface AlertKindRow {
  kind: SwitchableAlertKind;
  label: string;
  hint: string;
  isEnabled: boolean;
  isLocked: boolean;
  /** Empty when the kind uses the general alert hour. */
  hour: string;
}

const ALERT_KIND_TEXTS: Record<SwitchableAlertKind, Pick<AlertKindRow, 'label' | 'hint'>> = {
  release: { label: 'Release day', hint: 'The day something comes out' },
  did_you_watch: { label: 'Did You Watch?', hint: 'The morning after an episode' },
  delay: { label: 'Delays', hint: 'When a date moves later' },
  tickets: { label: 'Tickets on sale', hint: 'Before the sale opens' },
  trailer: { label: 'Trailers', hint: 'When a new one is out' },
  weekly_brief: { label: 'Weekly Brief', hint: 'On Mondays' },
};

export function createAlertKindRows(user: CurrentUser): AlertKindRow[] {
  return SWITCHABLE_ALERT_KINDS.map((kind) => ({
    kind,
    ...ALERT_KIND_TEXTS[kind],
    isEnabled: user.alertKinds.includes(kind),
    isLocked: user.plan !== 'paid' && isPaidAlertKind(kind),
    hour: String(user.alertHoursByKind[kind] ?? ''),
  }));
}

export function getAlertHourValues(user: CurrentUser): FormValues {
  const hours = createAlertKindRows(user).map(({ kind, hour }) => [kind, hour] as const);
  return { alertHour: String(user.alertHour), ...Object.fromEntries(hours) };
}

export function createHourOptions(region: string): SelectOption[] {
  return Array.from({ length: 24 }, (_, hour) => ({
    value: String(hour),
    label: formatTime(`${String(hour).padStart(2, '0')}:00`, region),
  }));
}
