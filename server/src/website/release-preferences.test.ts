import { expect, it } from 'vitest';

import {
  buildMovie,
  KESTREL,
  LUMEN,
  pickServices,
  storeItem,
  SWITCH,
} from '../../test/release-preferences.js';
import { getBody } from '../../test/social.js';
import { createStubProvider } from '../../test/stub-catalog.js';
import { createWebUser, startWebsite } from '../../test/web-client.js';

it('saves the changed checkboxes and keeps a service that was picked elsewhere meanwhile', async () => {
  const user = await createWebUser(
    await startWebsite({ catalogProviders: [createStubProvider([])] }),
  );
  const page = await user.web.get('/settings/services').expect(200);
  const initialValues = page.text
    .match(/name="initialValues" value="([^"]*)"/)[1]
    .replaceAll('&amp;', '&');
  await pickServices(user, [KESTREL]);

  await user.web.submitForm('/settings/services', {
    initialValues,
    services: LUMEN.id,
    platforms: SWITCH.id,
    dates: 'isDigitalIncluded',
  });

  expect(page.text).toContain(`name="services" value="${LUMEN.id}"`);
  expect(await getBody(user, '/release-preferences')).toMatchObject({
    services: [KESTREL, LUMEN],
    platformIds: [SWITCH.id],
    isTheatricalIncluded: false,
    isDigitalIncluded: true,
  });
  expect((await user.web.get('/settings')).text).toContain('Kestrel, Lumen+, Switch');
});

it('has a button that opens a title on the user’s service', async () => {
  const netflix = { id: 8, name: 'Netflix' };
  const provider = createStubProvider([], { listStreamingServices: async () => [netflix] });
  const user = await createWebUser(await startWebsite({ catalogProviders: [provider] }));
  await pickServices(user, [netflix]);
  const url = 'https://www.themoviedb.org/movie/5/watch';
  const links = [{ kind: 'stream', name: 'Netflix', serviceId: 8, url }];
  const { id } = await storeItem(user.server, buildMovie('Glass City', '2020-05-01', { links }));

  const { text } = await user.web.get(`/titles/${id}`).expect(200);

  expect(text).toMatch(
    /class="button[^"]*" href="https:\/\/www.netflix.com\/search\?q=Glass%20City"/,
  );
});
