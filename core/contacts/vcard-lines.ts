import {
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding-browser.js';
import ICAL from 'ical.js';
import { decodeText } from './decode';

export interface CardProperty {
  name: string;
  /** Ties a number or an address to its label, as in `item1.TEL`. */
  group: string;
  types: string[];
  preferred: boolean;
  /** The parts of a name or an address, each category, or the one value. */
  values: string[];
}

const quotedPrintable = /^[^:]*QUOTED-PRINTABLE/i;
const cardEdge = /^(BEGIN|END):VCARD/i;

/** Each property's line, unfolded, and how far into the text it ends. */
export function* unfoldedLines(text: string): Generator<[string, number]> {
  let pieces: string[] = [];
  let encoded = false;
  for (let at = 0; at < text.length;) {
    const lineEnd = text.indexOf('\n', at);
    const line = text.slice(at, lineEnd < 0 ? undefined : lineEnd);
    const previous = pieces[pieces.length - 1]?.trimEnd() ?? '';
    if (encoded && previous.endsWith('=') && !cardEdge.test(line)) {
      pieces.splice(-1, 1, previous.slice(0, -1), line);
    } else if (/^[ \t]/.test(line) && !cardEdge.test(pieces[0] ?? '')) {
      pieces.push(line.slice(1));
    } else {
      yield [pieces.join(''), at];
      pieces = [line.trimStart()];
      encoded = quotedPrintable.test(line);
    }
    at += line.length + 1;
  }
  yield [pieces.join(''), text.length];
}

function decodeQuotedPrintable(value: string, charset = '') {
  const encoding = normalizeEncoding(charset);
  return value.replace(/=$/, '').replace(/(?:=[\dA-F]{2})+/gi, (run) => {
    const codes = run.slice(1).split('=');
    const bytes = Uint8Array.from(codes, (hex) => parseInt(hex, 16));
    const text = encoding
      ? new TextDecoder(encoding).decode(bytes)
      : decodeText(bytes);
    return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
  });
}

// ical.js takes the `;` after an escaped backslash for escaped too.
const BACKSLASH = '\uffff';

/** Rewrites the habits of version 2.1 and of Gmail as standard version 3.0. */
function standardLine(line: string) {
  const [head = ''] = /^(?:[^":]|"[^"]*"){0,1000}/.exec(line) ?? [];
  const [name = '', ...params] = head.match(/(?:[^";]|"[^"]*")+/g) ?? [];
  const typed = params.map((param) => {
    // Android's own labels: X-Daughter, or X-CUSTOM(CHARSET=…,ENCODING=…,=4D…).
    const custom = /^X-CUSTOM\(.*,([^,]*)\)$/i.exec(param)?.[1];
    if (custom) return `TYPE="X-${decodeQuotedPrintable(custom)}"`;
    return param.includes('=') ? param : `TYPE=${param}`;
  });

  const written = line.slice(head.length + 1);
  const value = quotedPrintable.test(head)
    ? decodeQuotedPrintable(written, /;CHARSET=([\w-]+)/i.exec(head)?.[1])
    : written;
  const needless = /(^|\.)(N|ADR|ORG)$/i.test(name) ? ':"' : ':";';
  const unescaped = value.replace(/\\(.)/g, (pair, sign: string) =>
    sign === '\\' ? BACKSLASH : needless.includes(sign) ? sign : pair,
  );
  return `${[name, ...typed].join(';')}:${unescaped}`;
}

export const propertyName = (line: string) =>
  /^(?:[\w-]+\.)?([\w-]+)[;:]/.exec(line)?.[1]?.toLowerCase();

type Text = string | string[];

/** Throws if the line is damaged. */
export function readProperty(line: string): CardProperty {
  const [name, params, , ...values] = ICAL.parse.property(
    standardLine(line),
    ICAL.design.vcard3,
  ) as [string, Record<string, Text | undefined>, string, ...(Text | Text[])[]];
  const types = [params.type ?? []].flat().flatMap((type) => type.split(','));
  return {
    name,
    group: String(params.group ?? ''),
    types,
    preferred:
      params.pref === '1' || types.some((type) => /^pref$/i.test(type)),
    // Version 2.1 leaves commas unescaped, so a part may come back as a list.
    values: values
      .flat()
      .map((part) => [part].flat().join(', ').replaceAll(BACKSLASH, '\\')),
  };
}
