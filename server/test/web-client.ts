import supertest from 'supertest';

import { createUser } from './factories.js';
import { startTestServer, type TestServer } from './test-server.js';

/** Serves the site with an http `PUBLIC_URL`, because the client withholds `Secure` cookies. */
export function startWebsite({ settings, ...options } = {}) {
  return startTestServer({
    ...options,
    settings: { PUBLIC_URL: 'http://morrow.example', ...settings },
  });
}

/** Returns a client that keeps cookies. `submitForm` adds the CSRF token that a page would hold. */
export function createWebClient(server: TestServer) {
  const agent = supertest.agent(server.origin);
  const getCsrfToken = async () => {
    const response = await agent.get('/privacy');
    return response
      .get('Set-Cookie')
      .join()
      .match(/morrow-csrf=([^;]+)/)[1];
  };
  const submitForm = async (path: string, fields = {}) => {
    const csrfToken = await getCsrfToken();
    return agent
      .post(path)
      .type('form')
      .send({ csrfToken, ...fields });
  };
  return Object.assign(agent, { getCsrfToken, submitForm });
}

export function getMailedToken(server: TestServer) {
  return server.sentMail.at(-1).text.match(/token=(\w+)/)[1];
}

export function getMailedPath(server: TestServer) {
  return server.sentMail.at(-1).text.match(/\/sign-in\?\S+/)[0];
}

/** Signs `web` in through the emailed link and returns the final response. */
export async function signInOnWeb(server: TestServer, web, fields, headers = {}) {
  await web.submitForm('/sign-in', fields);
  return pressButton(web, await web.get(getMailedPath(server)), 'Continue on the web').set(headers);
}

/** Returns a user (see `createUser`) who is also signed in on the website, through `web`. */
export async function createWebUser(server: TestServer, attributes = {}) {
  const user = await createUser(server, attributes);
  const web = createWebClient(server);
  await signInOnWeb(server, web, { email: user.email });
  return { ...user, web };
}

/** Submits the first form of `page` whose markup contains `buttonText`, with its hidden fields. */
export function pressButton(web, page, buttonText: string) {
  const form = page.text.match(/<form[^]*?<\/form>/g).find((markup) => markup.includes(buttonText));
  const fields = [...form.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map(
    ([, name, value]) => [name, value.replaceAll('&amp;', '&')],
  );
  return web
    .post(form.match(/action="([^"]+)"/)[1])
    .type('form')
    .send(Object.fromEntries(fields));
}
