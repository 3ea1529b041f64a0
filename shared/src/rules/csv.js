import Papa from 'papaparse';

// Without it, Excel reads the file in the system's code page.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA = /^\s*[=+\-@]/;

// A leading tab keeps text from running as a formula and, unlike an apostrophe, does not show.
const asText = (value) => (typeof value === 'string' && FORMULA.test(value) ? `\t${value}` : value);

export function toCsv(header, rows) {
  const cells = [header, ...rows.map((row) => row.map(asText))];
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells, { quotes: (value) => /^\t|;/.test(value) })}\r\n`;
}
