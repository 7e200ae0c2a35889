import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { answerCustomItemMatch } from '../../commands/tracking/answer-custom-item-match.js';
import {
  deleteCustomItem,
  putCustomItem,
  updateCustomItem,
} from '../../commands/tracking/edit-custom-items.js';
import { idSchema } from '../../http/schemas.js';
import { getCustomItem, type CustomItemKey } from '../../modules/tracking/custom-items/queries.js';
import type { CustomItemFields } from '../../modules/tracking/custom-items/schemas.js';
import { encodeInitialValues } from '../form-changes.js';
import { requireProfile, type Page, type PageInput, type PageView } from '../page.js';
import { readPathId } from '../paths.js';
import {
  createFormValues,
  createFormView,
  customItemFormSchema,
  parseFormValues,
} from '../views/custom-item.js';
import { defineMutationPage } from './mutations.js';

const editFormSchema = z.object({ initialValues: z.string().min(1) });
const searchFormSchema = z.object({ isSearchEnabled: z.stringbool() });
const answerFormSchema = z.object({ itemId: idSchema, isAccepted: z.stringbool() });

function readKey({ request, user }: PageInput): CustomItemKey {
  return { id: readPathId(request), userId: user.id };
}

function showCreationForm({ request }: PageInput): PageView {
  return createFormView({ id: randomUUID() }, customItemFormSchema.parse(request.query));
}

async function showEditForm(input: PageInput): Promise<PageView> {
  const customItem = await getCustomItem(input.context.database, readKey(input));
  const values = createFormValues(customItem);
  const initialValues = encodeInitialValues(values);
  return createFormView({ id: customItem.id, initialValues }, values);
}

/** A field that the user left alone must not overwrite an edit from another device. */
function pickChangedFields(
  fields: CustomItemFields,
  initialValues: string,
): Partial<CustomItemFields> {
  const initial = parseFormValues(
    customItemFormSchema.parse(Object.fromEntries(new URLSearchParams(initialValues))),
  );
  if ('errors' in initial) return fields;

  const { title, category, creatorName, date, datePrecision } = fields;
  const hasChanged = (name: keyof CustomItemFields): boolean =>
    fields[name] !== initial.fields[name];
  return {
    ...(hasChanged('title') && { title }),
    ...(hasChanged('category') && { category }),
    ...(hasChanged('creatorName') && { creatorName }),
    ...((hasChanged('date') || hasChanged('datePrecision')) && { date, datePrecision }),
  };
}

export const customItemPages: Page[] = [
  { method: 'get', path: '/custom-items/new', handle: requireProfile(showCreationForm) },
  { method: 'get', path: '/custom-items/:id/edit', handle: requireProfile(showEditForm) },
  defineMutationPage('/custom-items/:id', async (input, mutation) => {
    const key = readKey(input);
    const values = customItemFormSchema.parse(input.request.body);
    const result = parseFormValues(values);
    if ('errors' in result) return createFormView({ id: key.id }, values, result.errors);

    await putCustomItem(input.context, key, { ...mutation, ...result.fields });
    return 'Added to My List';
  }),
  defineMutationPage('/custom-items/:id/edit', async (input, mutation) => {
    const key = readKey(input);
    const { initialValues } = editFormSchema.parse(input.request.body);
    const values = customItemFormSchema.parse(input.request.body);
    const result = parseFormValues(values);
    if ('errors' in result) {
      return createFormView({ id: key.id, initialValues }, values, result.errors);
    }
    const fields = pickChangedFields(result.fields, initialValues);
    await updateCustomItem(input.context, key, { ...mutation, ...fields });
    return 'Title saved';
  }),
  defineMutationPage('/custom-items/:id/search', async (input, mutation) => {
    const fields = searchFormSchema.parse(input.request.body);
    await updateCustomItem(input.context, readKey(input), { ...mutation, ...fields });
    return `We’ll ${fields.isSearchEnabled ? 'keep' : 'stop'} looking`;
  }),
  defineMutationPage('/custom-items/:id/deletion', async (input, mutation) => {
    await deleteCustomItem(input.context, readKey(input), mutation);
    return 'Title deleted';
  }),
  defineMutationPage(
    '/custom-items/:id/match-answer',
    async ({ context, request, viewer }, mutation) => {
      const answer = { ...mutation, ...answerFormSchema.parse(request.body) };
      await answerCustomItemMatch(context, viewer, readPathId(request), answer);
      return answer.isAccepted ? 'This replaced your title' : 'We’ll keep looking';
    },
  ),
];
