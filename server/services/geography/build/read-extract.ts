import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { OperatorError } from '../../../settings';
import type { BuildOptions } from './options';

export type Tags = Partial<Record<string, string>>;

export type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | {
      type: 'relation';
      members: { type: Element['type']; ref: number; role: string }[];
    }
);

const notAnExtract = () =>
  new OperatorError('This is not an OpenStreetMap extract (.osm.pbf).');

const cutShort = (sign: string) =>
  new OperatorError(
    `The file seems to be cut short: ${sign}. Download it again, or add --complete if you know that it is whole.`,
  );

/** The parser throws at bad input, where a stream should report an error. */
class Parser extends OSMTransform {
  _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback) {
    done(attempt(() => super._transform(chunk, encoding, () => {})));
  }

  _flush(done: TransformCallback) {
    done(attempt(() => super._flush(() => {})));
  }
}

function attempt(parse: () => void) {
  try {
    parse();
    return null;
  } catch (error) {
    return new OperatorError(
      /^inflating (raw|lz|zstd)/.test((error as Error).message)
        ? 'The file is not compressed with zlib. Convert it with: osmium cat FILE -o NEW.osm.pbf'
        : 'The file is damaged or cut short. Download it again.',
    );
  }
}

// The format has no end mark, so a file cut between two blocks is well formed.
// But nodes come first, then ways, then relations, in blocks of this many.
const FULL_BLOCK = 8000;
// A way with no tags exists only as a member of a relation, bar a few strays.
const STRAY_WAYS = 10;

/** Streams every element to `take`, and resolves to the file's hash. */
export async function readExtract(
  file: string,
  take: (element: Element) => void,
  { signal, progress, complete }: BuildOptions,
): Promise<string> {
  const { size } = await stat(file);
  if (size === 0) throw notAnExtract();
  const hash = createHash('sha256');
  const seen = { roads: 0, bareWays: 0, relations: 0, lastBlock: 0 };

  await pipeline(
    createReadStream(file),
    async function* (chunks: AsyncIterable<Buffer>) {
      let read = 0;
      for await (const chunk of chunks) {
        if (read === 0 && !chunk.subarray(0, 32).includes('OSMHeader')) {
          throw notAnExtract();
        }
        read += chunk.length;
        hash.update(chunk);
        progress?.('Reading the extract', read / size);
        yield chunk;
      }
    },
    new Parser({ withTags: true }, { readableHighWaterMark: 1 }),
    async (blocks: AsyncIterable<Element[]>) => {
      for await (const block of blocks) {
        seen.lastBlock = block.length;
        for (const element of block) {
          if (element.type === 'relation') seen.relations++;
          if (element.type === 'way' && !element.tags) seen.bareWays++;
          if (element.type === 'way' && element.tags?.highway) seen.roads++;
          // The file's header comes through as an element with no type.
          if (element.type) take(element);
        }
      }
    },
    { signal },
  );

  if (seen.roads === 0) {
    throw new OperatorError(
      'The file holds no roads. If its download was cut short, download it again.',
    );
  }
  if (!complete && seen.lastBlock === FULL_BLOCK) {
    throw cutShort('it stops after a full block');
  }
  if (!complete && seen.relations === 0 && seen.bareWays > STRAY_WAYS) {
    throw cutShort('it stops before its relations');
  }
  return hash.digest('hex');
}
