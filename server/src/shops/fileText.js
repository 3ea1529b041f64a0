import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';

const SAVE_AS_CSV = 'Save the sheet as "CSV UTF-8" and import that.';
const OTHER_FORMATS = [
  ['504b0304', `The file is a workbook (.xlsx, .ods) or a zip archive. ${SAVE_AS_CSV}`],
  ['d0cf11e0', `The file is an Excel workbook (.xls). ${SAVE_AS_CSV}`],
  ['1f8b', 'The file is compressed with gzip. Unpack it and import what is inside.'],
];

/** The file's text, with \n for every line ending. A byte-order mark overrides `encoding`. */
export function fileText(bytes, encoding = 'utf-8') {
  const start = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  const [, refusal] = OTHER_FORMATS.find(([signature]) => start.startsWith(signature)) ?? [];
  if (refusal) throw new Error(refusal);
  if (!normalizeEncoding(encoding))
    throw new Error(`"${encoding}" is not an encoding. Give one like utf-8 or windows-1252.`);

  // Node 20's own TextDecoder reads windows-1252 as Latin-1, which loses ’ and €.
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');

  const damageAt = text.search(/[\uFFFD\0]/);
  if (damageAt >= 0) {
    const line = text.slice(0, damageAt).split('\n').length;
    throw new Error(
      text[damageAt] === '\0'
        ? `Line ${line} has a NUL character. Remove it, or if the file is UTF-16, pass --encoding utf-16le.`
        : `Line ${line} is not valid ${encoding} text. Save the file as "CSV UTF-8", or name its encoding, such as --encoding windows-1252.`,
    );
  }
  if (!text.trim()) throw new Error('The file is empty. Export the shops again.');
  if (text.trimStart().startsWith('<'))
    throw new Error('The file is XML or HTML. Export the shops as GeoJSON or CSV.');
  return text;
}
