import { joinCodeFormSchema } from './household-schemas';

it.each([' K7M-2QX ', 'Join Oak Lane on Morrow. Open Together and enter the code K7M2QX.'])(
  'reads the join code in "%s"',
  (joinCode) => {
    expect(joinCodeFormSchema.parse({ joinCode })).toEqual({ joinCode: 'K7M2QX' });
  },
);
