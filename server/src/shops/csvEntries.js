import { readTypedPlace } from '@tracker/shared';
import Papa from 'papaparse';
import { readOsmId } from './osmTags.js';
import { firstOf, KEYS, quoted, tagKey, tagsOf } from './tags.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 50;
// A short scientific form, such as 4.13E+01, has been rounded by kilometres.
const DECIMAL = /^[-+]?\d+([.,]\d+|[.,]\d{5,}E[-+]?\d+)?$/i;
const LONGEST_POSITION = 500;

/** Each row under the header as `{where, tags, osmId, place}`, or as `{where, problem}`. */
export function csvEntries(text) {
  const { delimiter, index, keys } = findHeader(text);
  const entries = [];
  let row = 0;
  let line = 1;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      const where = `Line ${line}`;
      const joined = cells.join('');
      line += joined.split('\n').length;
      if (row++ <= index) return;
      // An open quote swallows the rows after it, so the rest of the file cannot be trusted.
      if (errors.length > 0)
        throw new Error(
          `${where} has a quotation mark that does not close its cell. Remove it, or save the file from a spreadsheet.`,
        );
      if (joined.trim()) entries.push({ where, ...readRow(cells, keys) });
    },
  });
  return entries;
}

// The delimiter is the one that yields the header. Counting delimiters, as Papa Parse would, is
// misled by a title row and by decimal commas.
function findHeader(text) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text, {
      delimiter,
      newline: '\n',
      preview: ROWS_SEARCHED_FOR_HEADER,
    });
    const rows = data.map(columnKeys);
    const index = rows.findIndex(isHeader);
    if (index < 0) continue;
    refuseRepeatedColumns(rows[index], data[index]);
    return { delimiter, index, keys: rows[index] };
  }
  throw new Error(
    'No header row names the columns for name, latitude and longitude. Start GeoJSON with {, or a CSV with a line like: name,lat,lng,phone,email,address',
  );
}

/** "Shop" heads the names in an operator's own sheet, and the kind of shop in a map extract. */
function columnKeys(cells) {
  const keys = cells.map(tagKey);
  const hasName = keys.some((key) => key.endsWith('name') && KEYS.name.includes(key));
  const isExtract = keys.some((key) => key.startsWith('@'));
  return keys.map((key) => (key === 'shop' && !hasName && !isExtract ? 'shopname' : key));
}

function isHeader(keys) {
  const has = (field) => KEYS[field].some((key) => keys.includes(key));
  return has('name') && ((has('lat') && has('lng')) || has('position'));
}

function refuseRepeatedColumns(keys, headings) {
  const repeated = [...KEYS.name, ...KEYS.lat, ...KEYS.lng].find(
    (key) => keys.indexOf(key) !== keys.lastIndexOf(key),
  );
  if (repeated)
    throw new Error(
      `Two columns are headed ${quoted(headings[keys.indexOf(repeated)].trim())}. Rename or remove the one that is not the shop's.`,
    );
}

function readRow(cells, keys) {
  // ="0123" and '0123 are how a spreadsheet is told to leave a number alone.
  const plain = (cell) => cell?.replace(/^="(.*)"$|^'(?=[-+(\d][-+().,\d ]*$)/, '$1');
  const tags = tagsOf(keys.map((key, i) => [key, plain(cells[i])]));
  const { place, problem } = readPlace(tags);

  // Unquoted, "41,32" spills into the next cell and would be read as latitude 41, longitude 32.
  const extra = cells.slice(keys.length);
  if (extra.some((cell) => cell.trim()) || (extra.length > 0 && Number.isInteger(place?.lat)))
    return {
      problem: 'It has more cells than the header. Put quotes around any value with a comma in it.',
    };
  return { tags, osmId: readOsmId(tags), place, problem };
}

const asciiDigits = (cell) => cell?.replace(/[\uFF0B-\uFF19]/g, (wide) => wide.normalize('NFKC'));

function readPlace(tags) {
  const pair = [KEYS.lat, KEYS.lng].map((keys) => asciiDigits(firstOf(tags, keys)));
  if (pair.every((part) => DECIMAL.test(part))) {
    const [lat, lng] = pair.map((part) => Number(part.replace(',', '.')));
    return { place: { lat, lng } };
  }
  const typed = pair.every(Boolean) ? pair.join('; ') : firstOf(tags, KEYS.position);
  if (!typed) return { place: null };
  const place = typed.length <= LONGEST_POSITION && readTypedPlace(typed);
  return place
    ? { place }
    : { problem: `${quoted(typed)} is not a position. Give degrees, like 41.3204 and -93.9012.` };
}
