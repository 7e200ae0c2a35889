import { z } from 'zod';

const MAX_NAME_LENGTH = 50;
const JOIN_CODE_LENGTH = 6;
// Chat apps copy a whole message, so the text that `useJoinCodeSharing` sends may be pasted.
const MESSAGE_PREFIX_PATTERN = /^.*enter the code /;

export const householdNameFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name for your household.')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
});

export const joinCodeFormSchema = z.object({
  joinCode: z
    .string()
    .normalize('NFKC')
    .overwrite((text) => text.replace(MESSAGE_PREFIX_PATTERN, '').replace(/[^a-z0-9]/gi, ''))
    .length(JOIN_CODE_LENGTH, `A join code has ${JOIN_CODE_LENGTH} letters and digits.`),
});
