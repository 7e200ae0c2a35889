import { create } from 'axios';

const SIGN_IN_TOKEN_PATTERN = /\/sign-in\?token=([\w-]+)/;

interface SampleAccount {
  email: string;
  displayName: string;
  description: string;
}

/** The routes that the server's dev entry adds under /dev. */
export class DevServerClient {
  /** For a dev route that has no method here. */
  readonly http;

  constructor(serverUrl: string) {
    this.http = create({ baseURL: `${serverUrl}/dev` });
  }

  async listAccounts(): Promise<SampleAccount[]> {
    return (await this.http.get<SampleAccount[]>('/accounts')).data;
  }

  /** Returns the token of a new sign-in link, without sending an email. */
  async createSignInToken(email: string): Promise<string> {
    return (await this.http.post<{ token: string }>('/sign-in-links', { email })).data.token;
  }

  /** Returns the token of the latest sign-in link in the mail inbox. */
  async findEmailedSignInToken(): Promise<string | undefined> {
    const { data: messages } = await this.http.get<{ text: string }[]>('/mail.json');
    return messages.map(({ text }) => SIGN_IN_TOKEN_PATTERN.exec(text)?.[1]).find(Boolean);
  }

  async getNow(): Promise<number> {
    return Date.parse((await this.http.get<{ now: string }>('/clock')).data.now);
  }

  /** Resolves after the server has run every job that is due at `now`. */
  async setNow(now: number): Promise<void> {
    await this.http.put('/clock', { now: new Date(now).toISOString() });
  }
}
