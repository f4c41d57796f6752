import { type Point, straightLineM } from '@roundbrush/core/places/point';
import Sqlite from 'better-sqlite3';
import { addressWords, runTogether, tight } from '../addresses/words';
import type { Element, Tags } from './read-extract';
import { type Settlement, reachM } from './settlements';

/** A house, or with no number a point on the street itself. */
export interface Sighting extends Point {
  /** The same for every spelling of one street name. */
  nameKey: string;
  name: string;
  number: string | null;
  postcode: string | null;
  town: string | null;
  district: string | null;
  country: string | null;
  /** 1 if the name is the road's own, and 0 if an address gives it. */
  own: number;
}

// Other ways, such as motorways and trails, count only where a house names them.
const livedOn =
  /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|road|track|pedestrian|footway|steps)$/;
const businessTags = ['shop', 'amenity', 'office', 'craft', 'tourism'];
// Longer values are mappers' mistakes, and would not fit an address field.
const LONGEST_VALUE = 80;
const ROAD_STEP_M = 250;

const valueOf = (tags: Tags, ...keys: string[]) =>
  keys
    .map((key) => tags[key]?.trim())
    .find((value) => value && value.length <= LONGEST_VALUE) ?? null;

/** Mappers sometimes give a list, such as "Vancouver, BC". */
const firstOf = (list: string | null) => list?.split(/ ?[;,]/)[0] || null;

/** A database that is thrown away if its build stops, so it needs no journal. */
export function buildDatabase(path: string, schema: string) {
  const db = new Sqlite(path);
  db.pragma('journal_mode = MEMORY');
  db.exec(`BEGIN; ${schema}`);
  return db;
}

const schema = `
  CREATE TABLE nodes (id INTEGER PRIMARY KEY, lat REAL, lng REAL);
  -- A few of each way's nodes: enough to say where it is.
  CREATE TABLE ways (id INTEGER PRIMARY KEY, a, b, c, d);
  CREATE TABLE sightings (
    element TEXT, nameKey TEXT, name TEXT, number TEXT, postcode TEXT,
    town TEXT, district TEXT, country TEXT, own INTEGER, business INTEGER,
    lat REAL, lng REAL
  );
  CREATE INDEX streetless ON sightings (element) WHERE name IS NULL;
`;

/**
 * Collects the houses, streets and settlements of an extract. What grows with
 * the extract is kept on disk at `path`, so that memory stays flat.
 */
export function openGatherer(path: string) {
  const db = buildDatabase(path, schema);
  const settlements: Settlement[] = [];
  const addNode = db.prepare('INSERT OR REPLACE INTO nodes VALUES (?, ?, ?)');
  const addWay = db.prepare('INSERT OR REPLACE INTO ways VALUES (?,?,?,?,?)');
  const addSighting = db.prepare(`INSERT INTO sightings VALUES (
    :element, :nameKey, :name, :number, :postcode, :town, :district, :country,
    :own, :business, :lat, :lng)`);
  const nameHouse = db.prepare(`
    UPDATE sightings SET name = :name, nameKey = :nameKey
    WHERE element = :element AND name IS NULL`);
  const nodeAt = db.prepare<[number], Point>(
    'SELECT lat, lng FROM nodes WHERE id = ?',
  );
  const middleOfWay = db.prepare<[number], Point>(`
    SELECT round(avg(lat), 7) AS lat, round(avg(lng), 7) AS lng
    FROM ways JOIN nodes ON nodes.id IN (a, b, c, d)
    WHERE ways.id = ? HAVING count(*) > 0`);

  const named = (name: string | null) => ({
    name,
    nameKey: name && tight(runTogether(addressWords(name))[1]!),
  });

  function pointOf(element: Element): Point | undefined {
    if (element.type === 'node') return { lat: element.lat, lng: element.lon };
    if (element.type === 'way') return middleOfWay.get(element.id);
    const outline = element.members.find(
      ({ type, role }) => type === 'way' && role !== 'inner',
    );
    return outline && middleOfWay.get(outline.ref);
  }

  function remember(element: Element) {
    if (element.type === 'node') {
      addNode.run(element.id, element.lat, element.lon);
    } else if (element.type === 'way') {
      const { refs } = element;
      const corners = [0, 1, 2, 3].map(
        (i) => refs[Math.round((i * (refs.length - 1)) / 4)],
      );
      addWay.run(element.id, ...corners);
    } else if (element.tags?.type === 'associatedStreet') {
      // In France above all, a relation gives houses their street.
      const street = named(valueOf(element.tags, 'name'));
      for (const { type, ref } of element.members) {
        nameHouse.run({ ...street, element: type + ref });
      }
    }
  }

  /** A road's middle node, and more if it is long, so that its parts join up. */
  function pointsAlong(refs: number[]) {
    const nodes = refs.flatMap((ref) => nodeAt.get(ref) ?? []);
    const points = nodes.splice(nodes.length >> 1, 1);
    for (const node of nodes) {
      const apart = (point: Point) => straightLineM(point, node) > ROAD_STEP_M;
      if (points.every(apart)) points.push(node);
    }
    return points;
  }

  function sight(
    element: Element,
    name: string | null,
    number: string | null,
    point = pointOf(element),
  ) {
    if (!point) return;
    const { tags = {} } = element;
    const country = valueOf(tags, 'addr:country')?.toUpperCase() ?? '';
    addSighting.run({
      element: element.type + element.id,
      ...named(name),
      number,
      postcode: firstOf(valueOf(tags, 'addr:postcode', 'postal_code')),
      town: firstOf(valueOf(tags, 'addr:city', 'addr:town', 'addr:village')),
      district: valueOf(tags, 'addr:suburb', 'addr:hamlet', 'addr:village'),
      country: /^[A-Z]{2}$/.test(country) ? country : null,
      own: Number(name === valueOf(tags, 'name')),
      business: Number(businessTags.some((key) => tags[key])),
      ...point,
    });
  }

  return {
    settlements,

    take(element: Element) {
      remember(element);
      const { tags } = element;
      if (!tags) return;
      const name = valueOf(tags, 'name');
      const number = valueOf(tags, 'addr:housenumber');
      // Where streets have no names, houses are numbered through the village.
      const street = valueOf(tags, 'addr:street', 'addr:place');
      if (number || street) sight(element, street, number);
      if (!name) return;

      const { highway = '', place = '' } = tags;
      if (element.type === 'way' && livedOn.test(highway)) {
        for (const at of pointsAlong(element.refs))
          sight(element, name, null, at);
      } else if (place === 'square') {
        sight(element, name, null);
      }
      const point = Object.hasOwn(reachM, place) && pointOf(element);
      // The outline of a whole boundary says little about where its centre is.
      if (point && element.type !== 'relation') {
        settlements.push({ name, kind: place as Settlement['kind'], ...point });
      }
    },

    /** The town that most houses name in each grid square. */
    townsBySquare: (squareOf: (point: Point) => string) => {
      db.function('squareOf', (lat, lng) =>
        squareOf({ lat: Number(lat), lng: Number(lng) }),
      );
      return new Map(
        db
          .prepare<[], [string, string]>(
            `SELECT squareOf(lat, lng) AS square, town FROM sightings
             WHERE town NOT NULL GROUP BY square, town HAVING count(*) > 2
             ORDER BY count(*)`,
          )
          .raw()
          .iterate(),
      );
    },

    count: () =>
      db.prepare<[], number>('SELECT count(*) FROM sightings').pluck().get()!,

    /** All sightings of one street name at a time, homes before businesses. */
    *byName(): Generator<Sighting[]> {
      let group: Sighting[] = [];
      const all = db.prepare<[], Sighting>(
        `SELECT * FROM sightings WHERE nameKey <> '' ORDER BY nameKey, business`,
      );
      for (const sighting of all.iterate()) {
        if (group[0] && group[0].nameKey !== sighting.nameKey) {
          yield group;
          group = [];
        }
        group.push(sighting);
      }
      if (group.length > 0) yield group;
    },

    close: () => void db.close(),
  };
}

export type Gatherer = ReturnType<typeof openGatherer>;
