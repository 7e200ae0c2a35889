import { describe, expect, it, vi } from 'vitest';

import { createUser } from '../../test/factories.js';
import { startWithSmtp } from '../../test/smtp-server.js';
import { createInvite } from '../../test/social.js';

describe('a display name with markup, quotes and a line break', () => {
  const displayName = '<b>"Maya"</b>\nX-Injected: yes';

  async function receiveInviteMail() {
    const { smtp, server } = await startWithSmtp();
    await createInvite(await createUser(server, { displayName }), { email: 'jonas@example.com' });
    return vi.waitUntil(() => smtp.messages[0], { timeout: 10_000 });
  }

  it('splits no header', async () => {
    const { headers, subject } = await receiveInviteMail();

    expect(headers.has('x-injected')).toBe(false);
    expect(subject).toBe('<b>"Maya"</b> X-Injected: yes invited you to Morrow');
  });

  it('is unchanged in the text part', async () => {
    expect((await receiveInviteMail()).text).toContain(displayName);
  });

  it('is escaped in the HTML part', async () => {
    const { html } = await receiveInviteMail();

    expect(html).toContain('&lt;b&gt;&quot;Maya&quot;&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });
});
