import { fields } from '@tracker/shared';
import { readOsmId } from './osmTags.js';
import { tagKey, tagsOf } from './tags.js';

// ogr2ogr writes a bare osm_id, and puts nodes, ways and relations in layers by their shape.
const OSM_TYPE_BY_SHAPE = { Point: 'node', LineString: 'way', MultiPolygon: 'relation' };
// It also packs the tags that have no column into one text: "phone"=>"…","email"=>"…".
const PACKED_TAG = /(?:^|,)"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/gy;

/** Each feature as `{where, tags, osmId, place}`. */
export function geoJsonEntries(text) {
  return readFeatures(text).map((feature, i) => {
    const tags = readTags(feature);
    return {
      where: `Feature ${i + 1}`,
      tags,
      osmId: readOsmId(tags, OSM_TYPE_BY_SHAPE[feature?.geometry?.type]),
      place: centreOf(feature?.geometry),
    };
  });
}

function readFeatures(text) {
  const lines = text.replaceAll('\x1e', '').trim();
  const isFeaturePerLine = /^\{.*\}[ \t]*\n\s*\{/.test(lines);
  const documents = isFeaturePerLine ? lines.split('\n').filter((line) => line.trim()) : [lines];
  return documents.flatMap(parseJson).flatMap((document) => {
    if (Array.isArray(document?.features)) return document.features;
    if (document?.geometry !== undefined) return [document];
    throw new Error(
      'The file is JSON but not GeoJSON: it has no "features". In Overpass Turbo, choose Export, then GeoJSON.',
    );
  });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = error.message.replace(/[\s\p{Cc}]+/gu, ' ');
    throw new Error(`The file is not valid JSON: ${cause}. Correct it, or export it again.`, {
      cause: error,
    });
  }
}

function readTags(feature) {
  const { tags, other_tags: packed, ...properties } = feature?.properties ?? {};
  const unpacked = [...(typeof packed === 'string' ? packed : '').matchAll(PACKED_TAG)].map(
    ([, key, value]) => [key, value.replace(/\\(.)/g, '$1')],
  );
  return tagsOf(
    [
      ['id', feature?.id],
      ...Object.entries(properties),
      ...Object.entries(tags ?? {}),
      ...unpacked,
    ].map(([key, value]) => [tagKey(key), value]),
  );
}

/** The middle of the geometry's bounds, which is also what Overpass gives for `out center`. */
function centreOf(geometry) {
  const points = [geometry?.geometries ?? geometry]
    .flat()
    .flatMap((part) => pointsIn(part?.coordinates));
  if (points.length === 0) return null;
  const middle = (axis) => {
    const values = points.map((point) => fields.numberOrDigits.safeParse(point[axis]).data ?? NaN);
    return (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
  };
  return { lat: middle(1), lng: middle(0) };
}

function pointsIn(coordinates) {
  if (!Array.isArray(coordinates) || coordinates.length === 0) return [];
  return Array.isArray(coordinates[0]) ? coordinates.flatMap(pointsIn) : [coordinates];
}
