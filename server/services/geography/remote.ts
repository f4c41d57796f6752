import { EngineDown } from './geography';

const ANSWER_WITHIN_MS = 8000;

/** Calls an operator's own server at `base`, which may hold a path and a login. */
export function remoteEngine(setting: string, base: string) {
  const { origin, pathname, username, password } = new URL(base);
  const root = origin + pathname.replace(/\/+$/, '');
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (username) {
    const login = Buffer.from(decodeURIComponent(`${username}:${password}`));
    headers.set('Authorization', `Basic ${login.toString('base64')}`);
  }

  return async <Answer>(
    path: string,
    read: (json: unknown) => Answer,
    body?: object,
  ) => {
    let status: number | undefined;
    try {
      const response = await fetch(root + path, {
        method: body ? 'POST' : 'GET',
        headers,
        body: JSON.stringify(body),
        // Clients' addresses go to the server that was named, and no further.
        redirect: 'manual',
        signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
      });
      status = response.status;
      return read(await response.json());
    } catch {
      // The cause is left out, as it can quote an address and would be logged.
      throw new EngineDown(
        status
          ? `${setting} gave an answer that cannot be used (HTTP ${status})`
          : `${setting} does not answer`,
      );
    }
  };
}
