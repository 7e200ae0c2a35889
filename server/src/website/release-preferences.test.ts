import { expect, it } from 'vitest';

import { KESTREL, LUMEN, pickServices, SWITCH } from '../../test/release-preferences.js';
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
