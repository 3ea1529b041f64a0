import { readFileSync } from 'node:fs';
import { fields } from '@tracker/shared';
import { parseShopFile } from '../src/shops/shopFile.js';
import { samplePath } from './support/process.js';

const parse = (text) => parseShopFile(Buffer.from(text));
const sample = (name) => parseShopFile(readFileSync(samplePath(name)));
const reported = (...pairs) =>
  pairs.map(([where, words]) => ({ where, reason: expect.stringContaining(words) }));

const POINT = { type: 'Point', coordinates: [-93.9, 41.32] };
const RING = [
  [-94, 41],
  [-93, 41],
  [-93, 41.1],
  [-93, 42],
  [-94, 41],
];
const AREA = { type: 'MultiPolygon', coordinates: [[RING]] };
const feature = (properties, geometry = POINT) => ({ type: 'Feature', properties, geometry });
const parseFeatures = (...features) =>
  parse(JSON.stringify({ type: 'FeatureCollection', features }));

describe('GeoJSON', () => {
  test('the sample gives its repair shops and says what it left out', () => {
    const { shops, skipped } = sample('shops.geojson');
    expect(shops).toMatchObject([
      {
        name: 'Müller Import Service',
        phone: '+1-515-555-0171',
        email: 'mueller@example.com',
        address: '12 Foundry Street, Millrace, IA',
      },
      { lat: 41.3151, lng: -93.9118, phone: '+1 515 555 0183', email: 'elevator@example.com' },
      { name: 'Treadwell Corner', phone: null, email: null, address: null },
    ]);
    expect(skipped).toEqual(reported(['Feature 4', 'no name'], ['Feature 5', 'car_repair']));
  });

  test.each([
    ['osmium', { '@type': 'way', '@id': 21 }],
    ['osmium with unique ids', { id: 'a42' }],
    ['ogr2ogr', { osm_id: null, osm_way_id: '21' }],
    ['QGIS', { full_id: 'w21', osm_id: '21' }],
  ])('a way from %s keeps its id through a new name and shape', (_, id) => {
    const [before] = parseFeatures(feature({ '@id': 'way/21', name: 'Old' })).shops;
    expect(parseFeatures(feature({ ...id, name: 'New' }, AREA)).shops).toMatchObject([
      { id: before.id, lat: 41.5, lng: -93.5 },
    ]);
  });

  test('a node and a way with one number are two shops', () => {
    const { shops } = parseFeatures(
      feature({ osm_id: '21', name: 'Ace' }),
      feature({ osm_way_id: '21', name: 'Ace' }, AREA),
    );
    expect(new Set(shops.map(({ id }) => id)).size).toBe(2);
  });

  test("ogr2ogr's packed tags are read", () => {
    const packed = String.raw`"shop"=>"car_repair","brand"=>"\"Ace\", Inc.","phone"=>"5155550100"`;
    expect(parseFeatures(feature({ name: null, other_tags: packed })).shops).toMatchObject([
      { name: '"Ace", Inc.', phone: '5155550100' },
    ]);
  });

  test("osmium's sequence, with a building as both a line and an area, gives one shop", () => {
    const lines = [{ type: 'LineString', coordinates: RING }, AREA].map(
      (shape) => `\x1e${JSON.stringify(feature({ name: 'Ace' }, shape))}\n`,
    );
    expect(parse(lines.join('')).shops).toHaveLength(1);
  });

  test('of a whole extract, only places that repair cars are kept', () => {
    const { shops } = parseFeatures(
      feature({ name: 'Garage', shop: 'car_parts;car_repair' }),
      feature({ name: 'Dealer', shop: 'car', 'service:vehicle:car_repair': 'yes' }),
      feature({ name: 'Showroom', shop: 'car' }),
      feature({ name: 'Closed', 'disused:shop': 'car_repair' }),
      feature({ name: 'Mill Street', highway: 'residential' }),
    );
    expect(shops.map(({ name }) => name)).toEqual(['Garage', 'Dealer']);
  });

  test('broken features are skipped, and control characters never reach a name', () => {
    const { shops, skipped } = parseFeatures(
      null,
      feature({ name: 'Nowhere' }, null),
      feature({ name: 'Half' }, { type: 'Point', coordinates: [-93.9, null] }),
      feature({ name: 'Ace\0\u202e\nAuto' }),
    );
    expect(shops).toMatchObject([{ name: 'Ace Auto' }]);
    expect(skipped).toEqual(
      reported(['Feature 1', 'no name'], ['Feature 2', 'no position'], ['Feature 3', 'Latitude']),
    );
  });
});

describe('CSV', () => {
  const PLAIN = 'name,lat,lng,email\nPeña’s,41.32,-93.9,a@example.com\n';

  test('the sample is read whole', () => {
    const { shops, skipped, warnings } = sample('shops.csv');
    expect([shops.length, skipped, warnings]).toEqual([8, [], []]);
    expect(shops[3]).toMatchObject({
      name: 'O’Dell’s Transmissions',
      lat: 41.315283,
      lng: -93.88382,
      phone: '515-555-0131',
      address: '17 Depot Lane, Millrace',
    });
  });

  test('ids stay as earlier releases stored them', () => {
    const ids = [sample('shops.csv').shops[7].id, sample('shops.geojson').shops[0].id];
    expect(ids.map((id) => fields.id.parse(id))).toEqual([
      '5d398efe-722a-8c62-8330-0973a056f1d0',
      '9282bfa8-c299-8482-8c71-c7b7082b349b',
    ]);
  });

  test.each([
    [
      'other headings',
      ' Shop Name ,LATITUDE,Longitude (°),E-mail\rPeña’s,41.32,-93.9,A@example.com',
    ],
    ['decimal commas', 'sep=;\r\nShop;lat;lon;email\r\nPeña’s;41,32;-93,9;a@example.com\r\n'],
    ['a title and a total', `Shops; by name, 2027\n,,,\n${PLAIN},,,\n\nTotal,1,,\n`],
    ["Overpass's tabs", '@lat\t@lon\tname\tcontact:email\n41.32\t-93.9\tPeña’s\ta@example.com'],
    ['one position cell', 'name,coordinates,email\nPeña’s,"41.32, -93.9",a@example.com'],
    ['compass letters', 'name,lat,lng,email\nPeña’s,41.32° N,93.9° W,a@example.com'],
    ['other digits', 'name,lat,lng,email\nPeña’s,４１.３２,-9.390000E+01,a@example.com'],
    ['a byte-order mark', `\uFEFF${PLAIN}`],
    ['UTF-16', Buffer.from(`\uFEFF${PLAIN.replaceAll(',', '\t')}`, 'utf16le')],
  ])('a file with %s gives the same shop', (_, content) => {
    const { shops } = parse(content);
    expect(shops).toEqual(parse(PLAIN).shops);
    expect(shops).toMatchObject([{ name: 'Peña’s', lat: 41.32, lng: -93.9 }]);
  });

  test('windows-1252 is refused until it is named', () => {
    const bytes = Buffer.from(PLAIN.replace('’', '\x92'), 'latin1');
    expect(() => parseShopFile(bytes)).toThrow(/Line 2.*CSV UTF-8.*--encoding windows-1252/);
    expect(parseShopFile(bytes, { encoding: 'windows-1252' })).toEqual(parse(PLAIN));
    expect(() => parseShopFile(bytes, { encoding: 'excel' })).toThrow('not an encoding');
  });

  test('rows that cannot be shops are reported by their line in the file', () => {
    const { shops, skipped } = parse(
      [
        'name,lat,lng,address',
        'Ace,41.32,-93.9,"1 Mill Street\nMillrace"',
        '',
        ',41.32,-93.9',
        'Blank,,',
        'Island,0,0',
        'Swapped,-93.9,41.32',
        'Grouped,41.320.123,-93.9',
        'Spilled,41,32,-93,9',
        `${'n'.repeat(121)},41.32,-93.9`,
      ].join('\n'),
    );
    expect(shops).toMatchObject([{ address: '1 Mill Street Millrace' }]);
    expect(skipped).toEqual(
      reported(
        ['Line 5', 'no name'],
        ['Line 6', 'no position'],
        ['Line 7', '0, 0'],
        ['Line 8', '-90 to 90'],
        ['Line 9', '41.320.123'],
        ['Line 10', 'more cells'],
        ['Line 11', '120 characters'],
      ),
    );
  });

  test.each([
    ['phone', '2.12556E+09', 'rounded'],
    ['phone', '2,12556E+09', 'rounded'],
    ['phone', '-1169', 'not a phone'],
    ['phone', '#NAME?', 'not a phone'],
    ['email', 'ace at example.com', 'not an e-mail'],
    ['address', 'a'.repeat(201), '200 characters'],
  ])('a bad %s is dropped, and its shop kept (%#)', (field, value, words) => {
    const { shops, warnings } = parse(`name;lat;lng;${field}\nAce;41.32;-93.9;${value}`);
    expect(shops).toMatchObject([{ name: 'Ace', [field]: null }]);
    expect(warnings).toEqual(reported(['Line 2', words]));
  });

  test.each([
    ['="5155550100"', '5155550100'],
    ["'+1 515 555 0100", '+1 515 555 0100'],
    ['5155550100.0', '5155550100'],
    ['(515) 555-0100 ext. 12', '(515) 555-0100'],
    ['N/A', null],
  ])('the phone %s is read as %s', (cell, phone) => {
    expect(parse(`name,lat,lng,phone\nAce,41.32,-93.9,${cell}`)).toMatchObject({
      shops: [{ phone }],
      warnings: [],
    });
  });

  test('a repeated shop is merged, and a branch elsewhere is not', () => {
    const { shops, warnings } = parse(
      'id,name,lat,lng,phone\n1,Ace,41.32,-93.9,\n2,ACE,41.32001,-93.9,5155550100\n1,Ace,41.4,-93.9,',
    );
    expect(shops).toMatchObject([{ name: 'Ace', phone: '5155550100' }, { lat: 41.4 }]);
    expect(warnings).toEqual(reported(['Line 3', 'Line 2']));
  });
});

test.each([
  ['nothing in it', ' \n', /empty/],
  ['a workbook', 'PK\x03\x04\x14\0', /\.xlsx.*CSV UTF-8/],
  ['OpenStreetMap XML', '<?xml version="1.0"?><osm/>', /XML.*GeoJSON/],
  ["Overpass's raw JSON", '{"elements":[]}', /not GeoJSON.*Export/],
  ['JSON cut short', '{"features":[{', /not valid JSON/],
  ['unmarked UTF-16', Buffer.from('name,lat,lng', 'utf16le'), /NUL.*--encoding utf-16le/],
  ['no position columns', 'name,address\nAce,1 Mill Street', /latitude and longitude/],
  ['two latitudes', 'name,lat,lng,Lat\nAce,41.3,-93.9,42', /Two columns are headed "lat"/],
  ['an open quote', 'name,lat,lng\n"Ace,41.3,-93.9\nBee,41.4,-93.9', /Line 2.*quotation/],
  ['rounded positions', 'name,lat,lng\nAce,4.13E+01,-9.39E+01', /Line 2.*not a position/],
  ['positions in metres', 'name,x,y\nAce,424680,4574670', /no usable shop.*degrees.*\nLine 2/],
])('a file with %s is refused with the cause', (_, content, message) => {
  expect(() => parse(content)).toThrow(message);
});
