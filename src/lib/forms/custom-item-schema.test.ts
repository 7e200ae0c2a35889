import { customItemFormSchema } from './custom-item-schema';

it('reads NUL in a pasted title as a space', () => {
  expect(customItemFormSchema.shape.title.parse('Ash\0and  Oath\0')).toBe('Ash and Oath');
});
