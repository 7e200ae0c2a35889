import { randomUUID } from 'node:crypto';

import { buildMutation } from './factories.js';

export const CUSTOM_TITLE = 'Ash and Oath';

export function putCustomItem(user, id: string, fields = {}) {
  return user.api
    .put(`/custom-items/${id}`)
    .send(buildMutation(user, { category: 'book', title: CUSTOM_TITLE, ...fields }));
}

export async function createCustomItem(user, fields = {}) {
  const id = randomUUID();
  await putCustomItem(user, id, fields).expect(204);
  return { targetType: 'item', id };
}

export function updateCustomItem(user, item, fields) {
  return user.api.patch(`/custom-items/${item.id}`).send(buildMutation(user, fields));
}

export function deleteCustomItem(user, item, fields = {}) {
  return user.api.put(`/custom-items/${item.id}/deletion`).send(buildMutation(user, fields));
}

export function answerMatch(user, { customItem, item }, fields) {
  return user.api
    .put(`/custom-items/${customItem.id}/match-answer`)
    .send(buildMutation(user, { itemId: item.id, ...fields }));
}
