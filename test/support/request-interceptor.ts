import { type AxiosAdapter, AxiosError } from 'axios';

/** Without `status`, the request gets no response. `code` is then 'timeout' or a network error. */
interface Failure {
  status?: number;
  code?: string;
  reason?: string;
}

export const NOT_FOUND: Failure = { status: 404, code: 'not_found' };
export const UNAUTHENTICATED: Failure = { status: 401, code: 'unauthenticated' };

/** Returns the method, path and query string, as in `GET /brief?offset=0`. */
export function getRequestLine({ method, url }) {
  return `${method.toUpperCase()} ${url.replace(/^.*?\/api\/v1/, '')}`;
}

function createFailure(config, { status, code, reason }: Failure) {
  const message = 'injected failure';
  if (!status) {
    return new AxiosError(
      message,
      code === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK,
      config,
    );
  }
  const response = {
    status,
    data: { code: code ?? 'internal_error', message, reason },
    headers: {},
    config,
  };
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** Sits between the app and the server. A `prefix` is the start of a line such as `GET /brief`. */
export class RequestInterceptor {
  /** The line of each request that the app has sent, oldest first. */
  readonly lines: string[] = [];
  private readonly rules = new Set();

  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async (config) => {
      const line = getRequestLine(config);
      this.lines.push(line);
      for (const { prefix, intercept } of [...this.rules]) {
        if (line.startsWith(prefix)) await intercept(config);
      }
      return adapter(config);
    };
  }

  /** Fails the matching requests until the returned function is called. */
  fail(prefix: string, failure: Failure = {}) {
    const rule = { prefix, intercept: (config) => Promise.reject(createFailure(config, failure)) };
    this.rules.add(rule);
    return () => void this.rules.delete(rule);
  }

  /** Holds the matching requests back until the returned function is called. */
  delay(prefix: string) {
    let resolveDelay;
    const delay = new Promise((resolve) => (resolveDelay = resolve));
    this.rules.add({ prefix, intercept: () => delay });
    return () => resolveDelay();
  }

  reset() {
    this.rules.clear();
    this.lines.length = 0;
  }
}
