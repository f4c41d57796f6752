import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../../settings';
import type { BuildOptions } from './options';

export async function download(
  url: string,
  file: string,
  { progress, signal }: BuildOptions,
) {
  try {
    progress?.('Downloading');
    const { ok, status, headers, body } = await fetch(url, { signal });
    if (!ok || !body) throw new Error(`the server answered HTTP ${status}`);
    const size = Number(headers.get('Content-Length'));
    await pipeline(async function* () {
      let received = 0;
      for await (const chunk of body) {
        received += chunk.length;
        progress?.('Downloading', size ? received / size : undefined);
        yield chunk;
      }
    }, createWriteStream(file));
  } catch (error) {
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new OperatorError(`The download failed: ${message || 'no answer'}.`);
  }
}
