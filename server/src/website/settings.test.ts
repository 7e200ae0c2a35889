import { describe, expect, it } from 'vitest';

import { createWebUser, pressButton, startWebsite } from '../../test/web-client.js';

async function openSettings(attributes) {
  const user = await createWebUser(await startWebsite(), attributes);
  const getSettings = async () => (await user.api.get('/me')).body;
  return { ...user, getSettings, page: await user.web.get('/settings') };
}

describe('Settings', () => {
  it('follows the theme that the app sets', async () => {
    const { web, api, page } = await openSettings();

    await api.patch('/me').send({ theme: 'light' });

    expect(page.text).toContain('data-theme="dark"');
    expect((await web.get('/')).text).toContain('data-theme="light"');
  });

  it('switches one alert kind without restoring others from a stale page', async () => {
    const { web, api, page, getSettings } = await openSettings();
    await api.patch('/me').send({ alertKinds: ['release'] });

    await pressButton(web, page, 'Release day').expect('Location', '/settings#alert-release');

    expect(await getSettings()).toMatchObject({ alertKinds: [] });
  });

  it('switches release emails off', async () => {
    const { web, page, getSettings } = await openSettings();

    await pressButton(web, page, 'Release emails');

    expect(await getSettings()).toMatchObject({ isReleaseEmailEnabled: false });
  });

  it('refuses a paid alert kind on the free plan', async () => {
    const { web, page } = await openSettings();

    const response = await web.submitForm('/settings/alert-kinds', {
      kind: 'delay',
      isEnabled: true,
    });

    expect(page.text).toContain('Delays: part of Morrow Plus');
    expect(response.status).toBe(403);
  });

  it('saves an hour for each kind on the paid plan, midnight included', async () => {
    const { web, getSettings } = await openSettings({ plan: 'paid' });

    await web.submitForm('/settings/alert-hours', { alertHour: '7', release: '', trailer: '0' });

    const { alertHour, alertHoursByKind } = await getSettings();
    expect({ alertHour, alertHoursByKind }).toEqual({
      alertHour: 7,
      alertHoursByKind: { trailer: 0 },
    });
  });

  it('keeps the typed profile when the name is blank', async () => {
    const { web, getSettings } = await openSettings();

    const page = await web.submitForm('/settings', {
      displayName: ' ',
      timeZone: 'Asia/Tokyo',
      region: 'JP',
    });

    expect(page.text).toMatch(/Enter a name.*"Asia\/Tokyo" selected.*"JP" selected/s);
    expect(await getSettings()).toMatchObject({ displayName: 'Maya', region: 'GB' });
  });

  it('selects a device’s time zone that the list names differently', async () => {
    const { page } = await openSettings({ timeZone: 'Asia/Kolkata' });

    expect(page.text).toContain('value="Asia/Kolkata" selected');
  });

  it('downloads the export as a file', async () => {
    const { web, email } = await openSettings();

    const response = await web.get('/settings/export');

    expect(response.get('Content-Disposition')).toContain('morrow-export.json');
    expect(response.body.account.email).toBe(email);
  });

  it('deletes the account after confirmation and signs the app out', async () => {
    const { web, api } = await openSettings();
    const confirmation = await web.get('/settings/delete-account');
    await api.get('/me').expect(200);

    const page = await pressButton(web, confirmation, 'Delete my account').redirects(1);

    expect(page.text).toContain('Your account is deleted');
    await api.get('/me').expect(401);
  });
});
