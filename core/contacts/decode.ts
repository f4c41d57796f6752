import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { ensureString } from 'ensure-string';
import { checkFileSize, ContactFileError } from './file-error';

// Expo's own decoder knows only UTF-8, and Node 20's misreads Windows-1252.
// In a browser this entry is the browser's own decoder, so nothing changes.
Object.assign(globalThis, { TextDecoder });

/** Reads UTF-8, UTF-16 and Windows-1252. */
export const decodeText = (bytes: Uint8Array) => ensureString(bytes);

const saveAsCsv = 'Open it in a spreadsheet and save it as “CSV UTF-8”.';
const chooseAnother = 'Choose a vCard (.vcf) or CSV file.';

/** How the files that people pick by mistake begin, a character for a byte. */
const otherFormats: [RegExp, string][] = [
  [
    /^PK\x03\x04[^]*(xl\/|opendocument\.spreadsheet|Index\/)/,
    `This is a spreadsheet workbook. ${saveAsCsv}`,
  ],
  [
    /^PK\x03\x04[^]*\[Content_Types\]|^\xd0\xcf\x11\xe0/,
    `This is an Excel or Word file. ${saveAsCsv}`,
  ],
  [
    /^(PK\x03\x04|PK\x05\x06|\x1f\x8b)/,
    'This is a zip archive. Unpack it and choose the vCard or CSV file inside.',
  ],
  [/^%PDF-/, `This is a PDF. ${chooseAnother}`],
  [
    /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|\0[^]{3}ftyp)/,
    `This is a picture. ${chooseAnother}`,
  ],
  [
    /^(\xef\xbb\xbf)?\s*(<[?!]|<(html|table)|\{\\rtf|\[?\s*\{\s*")/i,
    `This is a web page, or an XML, JSON or rich-text file. ${chooseAnother}`,
  ],
];

const START_BYTES = 4000;

/** A contact file's text, with every line ending in `\n`. */
export function fileText(bytes: Uint8Array): string {
  checkFileSize(bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, START_BYTES));
  const other = otherFormats.find(([signature]) => signature.test(start));
  if (other) throw new ContactFileError(other[1]);

  const text = decodeText(bytes);
  const sample = text.slice(0, START_BYTES);
  const controlCodes = sample.match(/[\0-\x08\x0e-\x19]+/g) ?? [];
  if (controlCodes.length > Math.max(2, sample.length / 100)) {
    throw new ContactFileError(
      'This file is not text, or its letters are stored in an unknown way. Save it again as vCard or “CSV UTF-8”.',
    );
  }
  if (!/\S/.test(text)) throw new ContactFileError('This file is empty.');
  return text.replace(/\r\r\n|\r\n?/g, '\n');
}
