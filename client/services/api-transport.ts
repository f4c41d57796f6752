import type { ApiProblem } from '@roundbrush/core/api/errors';
import { ApiError } from './api-error';

export interface Call {
  method: 'GET' | 'POST' | 'DELETE';
  /** Below `/api`. */
  path: string;
  body?: unknown;
  token?: string;
}

export interface Answer {
  body: unknown;
  /** The server's clock, if it told it. */
  serverTime: number | null;
}

/** Makes one call, and rejects with an `ApiError`. */
export type Transport = (call: Call) => Promise<Answer>;

const TIMEOUT_MS = 60_000;

const unreachable: ApiProblem = {
  code: 'unreachable',
  message: 'Cannot reach the server. Check your connection and try again.',
};
const unexpected: ApiProblem = {
  code: 'unexpected_answer',
  message: 'The server did not answer properly. Try again in a moment.',
};

async function exchange(address: string, { method, path, body, token }: Call) {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${address}/api${path}`, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
      signal: abort.signal,
    });
    return { response, text: await response.text() };
  } catch {
    throw new ApiError(0, unreachable);
  } finally {
    clearTimeout(timer);
  }
}

export const httpTransport =
  (address: string): Transport =>
  async (call) => {
    const { response, text } = await exchange(address, call);
    let body: { error?: ApiProblem } | null;
    try {
      body = JSON.parse(text || 'null');
    } catch {
      // A proxy's error page, or a wifi portal.
      throw new ApiError(response.status, unexpected);
    }
    if (!response.ok) {
      const problem = body?.error?.message ? body.error : unexpected;
      throw new ApiError(response.status, problem);
    }
    const serverTime = Date.parse(response.headers.get('Date') ?? '') || null;
    return { body, serverTime };
  };
