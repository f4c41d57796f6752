import { randomUUID } from 'node:crypto';
import type { SyncReply } from '@roundbrush/core/api/sync';
import { limits } from '@roundbrush/core/limits';
import type { SampleRow } from './diary';

/** Calls the API of the server at `url`, and throws on any refusal. */
export const apiCaller =
  (url: string, token = '') =>
  async <Reply>(method: string, path: string, body?: unknown) => {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${token}`,
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
    return (await response.json()) as Reply;
  };

/** Sends rows to the server as a phone would. */
export async function upload(
  call: ReturnType<typeof apiCaller>,
  rows: SampleRow[],
) {
  let cursor: string | null = null;
  for (let from = 0; from < rows.length; from += limits.writesPerSync) {
    const sentAt = new Date().toISOString();
    const writes = rows.slice(from, from + limits.writesPerSync).map((row) => ({
      ...row,
      kind: 'put',
      writeId: randomUUID(),
      updatedAt: sentAt,
    }));
    const reply: SyncReply = await call('POST', '/sync', {
      cursor,
      sentAt,
      writes,
    });
    if (reply.restored) throw new Error('The server was restored meanwhile');
    const refused = reply.results.find(({ outcome }) => outcome === 'refused');
    if (refused) throw new Error(JSON.stringify(refused));
    cursor = reply.cursor;
  }
}
