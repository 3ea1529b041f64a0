import { stripVTControlCharacters } from 'node:util';

// Column headings and GeoJSON properties alike, as `tagKey` spells them, the best first.
export const KEYS = {
  name: [
    'shopname',
    'businessname',
    'garagename',
    'storename',
    'companyname',
    'name',
    'nameen',
    'officialname',
    'garage',
    'business',
    'company',
    'brand',
    'operator',
  ],
  lat: ['latitude', 'lat', '@lat', 'gpslatitude', 'gpslat', 'y'],
  lng: ['longitude', 'lng', 'lon', 'long', '@lon', 'gpslongitude', 'gpslng', 'gpslon', 'x'],
  position: ['coordinates', 'latlng', 'latlon', 'latlong', 'gps', 'position', 'location'],
  phone: [
    'phone',
    'contactphone',
    'phonenumber',
    'phoneno',
    'phone1',
    'shopphone',
    'businessphone',
    'telephone',
    'telephonenumber',
    'tel',
    'contactnumber',
    'mobile',
    'contactmobile',
  ],
  email: ['email', 'contactemail', 'emailaddress', 'shopemail', 'businessemail', 'mail'],
  fullAddress: ['addrfull', 'fulladdress'],
  houseNumber: ['addrhousenumber', 'housenumber'],
  street: [
    'addrstreet',
    'addrplace',
    'streetaddress',
    'address',
    'shopaddress',
    'address1',
    'addressline1',
    'street',
  ],
  unit: ['addrunit', 'address2', 'addressline2'],
  city: ['addrcity', 'city', 'town'],
  state: ['addrstate', 'addrprovince', 'state', 'province'],
  postcode: ['addrpostcode', 'postcode', 'postalcode', 'zip', 'zipcode'],
};

/** "E-mail (work)" gives "email", and "addr:street" gives "addrstreet". */
export const tagKey = (heading) =>
  heading.toLowerCase().replace(/\([^()]*\)|\[[^[\]]*\]|[^\p{L}\d@]/gu, '');

// Controls, zero-width spaces and the marks that reverse the text after them.
const UNPRINTABLE = /[\s\p{Cc}\u200B\u202A-\u202E\u2066-\u2069]+/gu;
const NO_VALUE = /^([-–—?]*|#?n\/a|na|nan|null|none|unknown|\\N)$/i;

/** A value as one line of text, or null where it is blank or stands for "none". */
function tidy(value) {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const line = stripVTControlCharacters(String(value))
    .replace(UNPRINTABLE, ' ')
    .trim()
    .toWellFormed()
    .normalize();
  return NO_VALUE.test(line) ? null : line;
}

/** A Map of the `[key, value]` pairs that have a value. Of two with one key, the first counts. */
export function tagsOf(pairs) {
  const tags = new Map();
  for (const [key, value] of pairs) {
    const line = tidy(value);
    if (line && !tags.has(key)) tags.set(key, line);
  }
  return tags;
}

export const firstOf = (tags, keys) => tags.get(keys.find((key) => tags.has(key)));

export const quoted = (value) => `"${value.length > 40 ? `${value.slice(0, 40)}…` : value}"`;
