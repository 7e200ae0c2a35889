import { z } from 'zod';

import {
  JOIN_CODE_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HOUSEHOLD_NAME_LENGTH,
} from '@/lib/api/generated/constants.gen';

import { createNameSchema } from './text-rules';

// Chat apps copy a whole message, so the text that `useJoinCodeSharing` sends may be pasted.
const MESSAGE_PREFIX_PATTERN = /^.*enter the code /;

export const householdNameFormSchema = z.object({
  name: createNameSchema(MAX_HOUSEHOLD_NAME_LENGTH, 'Enter a name for your household.'),
});

export const managedUserFormSchema = z.object({
  displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter their name.'),
});

export const joinCodeFormSchema = z.object({
  joinCode: z
    .string()
    .normalize('NFKC')
    .overwrite((text) => text.replace(MESSAGE_PREFIX_PATTERN, '').replace(/[^a-z0-9]/gi, ''))
    .length(JOIN_CODE_LENGTH, `A join code has ${JOIN_CODE_LENGTH} letters and digits.`),
});
