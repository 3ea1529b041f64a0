import { isRealPlace } from '../geo.js';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// 40.7128, or 40°42'46.1", with a sign or a compass letter.
const angle = (letters) =>
  String.raw`([${letters}])?\s*([-+]?)(${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*['′’]\s*(?:(${NUMBER})\s*["″”])?)?)?\s*([${letters}])?`;
const PAIR = new RegExp(
  String.raw`^\(?${angle('NS')}(?:\s*[;/]\s*|,\s*|\s+)${angle('EW')}\)?$`,
  'i',
);
// In a map link, the place itself comes before the middle of the view.
const IN_LINK = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:geo:|\b(?:q|ll|query|coordinate)=|@)(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i,
];

function degrees([before, sign, whole, minutes = '0', seconds = '0', after]) {
  const [d, m, s] = [whole, minutes, seconds].map((part) => Number(part.replace(',', '.')));
  const isNegative = sign === '-' || /[SW]/i.test(before ?? after ?? '');
  return m < 60 && s < 60 ? (isNegative ? -1 : 1) * (d + m / 60 + s / 3600) : NaN;
}

/** Reads coordinates as maps copy them: decimal, degrees and minutes, or inside a link. Else null. */
export function readTypedPlace(typed) {
  const text = typed.trim().replace(/−/g, '-');
  const link = IN_LINK.map((pattern) => pattern.exec(text)).find(Boolean);
  // "40,7" is one number with a decimal comma, not a place.
  const pair = !/^[-+]?\d+,\d+$/.test(text) && PAIR.exec(text);
  const place = link
    ? { lat: Number(link[1]), lng: Number(link[2]) }
    : pair && { lat: degrees(pair.slice(1, 7)), lng: degrees(pair.slice(7)) };
  return place && isRealPlace(place) ? place : null;
}
