import { z } from 'zod';

import { userUpdateSchema } from '../../modules/accounts/users/schemas.js';
import type { FormValues } from '../form-changes.js';

export interface SelectOption {
  value: string;
  label: string;
}

export const profileSchema = userUpdateSchema
  .pick({ displayName: true, timeZone: true, region: true })
  .required();

/** The values as typed, which a refused form shows again. */
export const profileDraftSchema = z.object({
  displayName: z.string().nullable(),
  timeZone: z.string(),
  region: z.string(),
});
type ProfileDraft = z.output<typeof profileDraftSchema>;

export interface ProfileForm extends ProfileDraft {
  timeZoneOptions: SelectOption[];
  regionOptions: SelectOption[];
  invalidFields: PropertyKey[];
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');
const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];
const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

// Intl names regions but cannot list them. A retired code canonicalizes to its successor.
const REGION_OPTIONS = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
  .filter((code) => !NON_COUNTRY_CODES.includes(code))
  .filter((code) => new Intl.Locale(`und-${code}`).region === code)
  .flatMap((value) => {
    const label = regionNames.of(value);
    return label ? { value, label } : [];
  })
  .sort((left, right) => left.label.localeCompare(right.label, 'en'));

const TIME_ZONE_OPTIONS = Intl.supportedValuesOf('timeZone').map((value) => ({
  value,
  label: value.replaceAll('_', ' ').replaceAll('/', ' / '),
}));

/** A device can report a value that `options` lacks, such as another name of a time zone. */
function includeOption(options: SelectOption[], value: string): SelectOption[] {
  const isListed = options.some((option) => option.value === value);
  return isListed ? options : [{ value, label: value }, ...options];
}

export function getProfileValues({ displayName, timeZone, region }: ProfileDraft): FormValues {
  return { displayName: displayName ?? '', timeZone, region };
}

export function createProfileForm(
  { displayName, timeZone, region }: ProfileDraft,
  error?: z.ZodError,
): ProfileForm {
  return {
    displayName,
    timeZone,
    region,
    timeZoneOptions: includeOption(TIME_ZONE_OPTIONS, timeZone),
    regionOptions: includeOption(REGION_OPTIONS, region),
    invalidFields: error?.issues.flatMap((issue) => issue.path) ?? [],
  };
}
