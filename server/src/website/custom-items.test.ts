import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { createCustomItem, updateCustomItem } from '../../test/custom-items.js';
import { createItem, insertRows } from '../../test/factories.js';
import { getDetails, listBriefTitles } from '../../test/stub-catalog.js';
import { createWebUser, pressButton, startWebsite } from '../../test/web-client.js';

const FORM = { title: 'Ash <b>and</b> Oath', category: 'book', year: '2027', yearPart: 'Q3' };

it('adds a custom item from a search without results', async () => {
  const { web } = await createWebUser(await startWebsite());
  const search = await web.get('/search?query=Ash');
  const form = await web.get(search.text.match(/\/custom-items\/new[^"]+/)[0]).expect(200);

  await web.submitForm(form.text.match(/action="(\/custom-items[^"]+)/)[1], FORM);

  const { text } = await web.get('/');
  expect(form.text).toContain('value="Ash"');
  expect(text).toContain('Ash &lt;b&gt;and&lt;/b&gt; Oath');
  expect(text).toContain('Q3 2027');
});

it('keeps the typed text when the date does not exist', async () => {
  const { web } = await createWebUser(await startWebsite());

  const { status, text } = await web.submitForm(`/custom-items/${randomUUID()}`, {
    ...FORM,
    title: 'Ember',
    yearPart: '02',
    day: '30',
  });

  expect(status).toBe(400);
  expect(text).toContain('value="Ember"');
  expect(text).toContain('A day must exist in the chosen month.');
});

it('saves only the changed fields of a stale form', async () => {
  const user = await createWebUser(await startWebsite());
  const item = await createCustomItem(user, { title: FORM.title });
  const path = `/custom-items/${item.id}/edit`;
  const { text } = await user.web.get(path);
  const initialValues = text
    .match(/name="initialValues" value="([^"]+)/)[1]
    .replaceAll('&amp;', '&');
  await updateCustomItem(user, item, { title: 'Ember' });

  await user.web.submitForm(path, { ...FORM, initialValues });

  expect(await getDetails(user, item)).toMatchObject({
    title: 'Ember',
    nextRelease: { date: '2027-09-30' },
  });
});

it('deletes a custom item from its page, with Undo', async () => {
  const user = await createWebUser(await startWebsite());
  const { web } = user;
  const { id } = await createCustomItem(user, { title: 'Ember' });

  await pressButton(web, await web.get(`/titles/${id}`), 'Delete');
  expect(await listBriefTitles(user)).toEqual([]);
  await pressButton(web, await web.get('/my-list'), 'Undo');

  expect(await listBriefTitles(user)).toEqual(['Ember']);
});

async function startWithMatch() {
  const user = await createWebUser(await startWebsite());
  const { id: customId } = await createCustomItem(user);
  const { id: itemId } = await createItem(user.server, { title: 'Listed', date: '2027-09-14' });
  await insertRows(user.server, 'CustomItemMatch', [{ customId, itemId, createdAt: 0 }]);
  return { user, customId, itemId };
}

it('says that a match was withdrawn after its page had loaded', async () => {
  const { user, customId, itemId } = await startWithMatch();
  await updateCustomItem(user, { id: customId }, { title: 'Ember' });

  const { text } = await user.web.submitForm(`/custom-items/${customId}/match-answer`, {
    itemId,
    isAccepted: true,
  });

  expect(text).toContain('This page was out of date');
});

it('offers a match in the brief', async () => {
  const { user } = await startWithMatch();

  await pressButton(user.web, await user.web.get('/'), 'That’s it');

  expect(await listBriefTitles(user)).toEqual(['Listed']);
});
