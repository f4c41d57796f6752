// Writes the OpenStreetMap PBF format. The field numbers are those of its
// fileformat.proto and osmformat.proto.
import type {
  Element,
  Tags,
} from '@roundbrush/server/services/geography/build/read-extract';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

const BLOCK_SIZE = 8000;
const UNITS_PER_DEGREE = 1e7;
const types = ['node', 'way', 'relation'] as const;

function message(write: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]) =>
  values.map((value, i) => value - (values[i - 1] ?? 0));

function fileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function dataBlock(elements: Element[]) {
  const strings = new Map([['', 0]]);
  const stringId = (text = '') => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text)!;
  };
  const writeTags = (pbf: Pbf, tags: Tags = {}) => {
    pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
    pbf.writePackedVarint(3, Object.values(tags).map(stringId));
  };

  const encode = (element: Element) =>
    message((pbf) => {
      if (element.type === 'node') pbf.writeSVarintField(1, element.id);
      else pbf.writeVarintField(1, element.id);
      writeTags(pbf, element.tags);
      if (element.type === 'node') {
        pbf.writeSVarintField(8, Math.round(element.lat * UNITS_PER_DEGREE));
        pbf.writeSVarintField(9, Math.round(element.lon * UNITS_PER_DEGREE));
      } else if (element.type === 'way') {
        pbf.writePackedSVarint(8, deltas(element.refs));
      } else {
        const { members } = element;
        const roles = members.map(({ role }) => stringId(role));
        const kinds = members.map(({ type }) => types.indexOf(type));
        pbf.writePackedVarint(8, roles);
        pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
        pbf.writePackedVarint(10, kinds);
      }
    });

  const field = { node: 1, way: 3, relation: 4 };
  const group = message((pbf) => {
    for (const element of elements) {
      pbf.writeBytesField(field[element.type], encode(element));
    }
  });
  const table = message((pbf) => {
    for (const text of strings.keys()) pbf.writeStringField(1, text);
  });
  return message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

/** The blocks of an `.osm.pbf` file, in order. */
export function extractBlocks(elements: Element[]): Buffer[] {
  const header = message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  const blocks = [fileBlock('OSMHeader', header)];
  for (const type of types) {
    const ofType = elements.filter((element) => element.type === type);
    for (let at = 0; at < ofType.length; at += BLOCK_SIZE) {
      const block = dataBlock(ofType.slice(at, at + BLOCK_SIZE));
      blocks.push(fileBlock('OSMData', block));
    }
  }
  return blocks;
}
