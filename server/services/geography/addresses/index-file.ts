import type { Point } from '@roundbrush/core/places/point';
import Sqlite from 'better-sqlite3';
import type { House, Street } from './street';

export const indexSchema = `
  CREATE TABLE names (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
  CREATE TABLE terms (
    term TEXT, nameId INTEGER, share REAL, PRIMARY KEY (term, nameId)
  ) WITHOUT ROWID;
  CREATE TABLE streets (
    id INTEGER PRIMARY KEY, nameId INTEGER, lat REAL, lng REAL,
    -- The folded words of its towns and postcodes, each between spaces.
    locality TEXT,
    details TEXT
  );
  CREATE INDEX streetsByName ON streets (nameId, lat, lng);
  CREATE TABLE houses (
    streetId INTEGER, key TEXT, postcode TEXT, number TEXT, lat REAL, lng REAL,
    PRIMARY KEY (streetId, key, postcode)
  ) WITHOUT ROWID;
  CREATE TABLE postcodes (
    key TEXT, streetId INTEGER, PRIMARY KEY (key, streetId)
  ) WITHOUT ROWID;
  CREATE TABLE localityWords (word TEXT PRIMARY KEY) WITHOUT ROWID;
  -- The commonest letters of its names, from which typos are undone.
  CREATE TABLE alphabet (letters TEXT);
`;

/** What `streets.details` holds, as JSON. */
export type StreetDetails = Omit<Street, 'houses' | 'neighbour' | keyof Point>;

type StreetRow = Point & { id: number; details: string };

/** The terms that one stretch of a query may stand for. */
export interface Lookup {
  terms: string[];
  prefix?: string;
}

// Enough for any real address. They bound the work on a large map.
const MOST_NAMES = 80;
const MOST_STREETS_OF_A_NAME = 12;
/** A postcode with more streets than this names a district. */
const MOST_STREETS_OF_A_POSTCODE = 4;

const squaredDistance = `
  (lat - :lat) * (lat - :lat) + (lng - :lng) * (lng - :lng) * :lngScale`;
const from = ({ lat, lng }: Point) => ({
  lat,
  lng,
  lngScale: Math.cos((lat * Math.PI) / 180) ** 2,
});
const houseColumns = `number, nullif(postcode, '') AS postcode, lat, lng`;

/** All reads of an address index. */
export function openIndexFile(path: string) {
  const db = new Sqlite(path, { readonly: true, fileMustExist: true });

  const names = db.prepare<object, { id: number; name: string }>(`
    WITH hits AS (
      SELECT lookup.key AS stretch, nameId, share
      FROM json_each(:terms) lookup CROSS JOIN json_each(lookup.value) wanted
      CROSS JOIN terms ON term = wanted.value
      UNION ALL
      SELECT wanted.key, nameId, 0.1
      FROM json_each(:prefixes) wanted CROSS JOIN terms
      ON term > wanted.value AND term < wanted.value || char(1114111)
    ), best AS (
      SELECT nameId, max(share) AS share FROM hits GROUP BY nameId, stretch
    ), ranked AS (
      SELECT nameId FROM best GROUP BY nameId
      ORDER BY sum(share) DESC, (
        SELECT min(${squaredDistance}) FROM streets WHERE nameId = best.nameId
      )
      LIMIT ${MOST_NAMES}
    )
    SELECT id, name FROM ranked CROSS JOIN names ON id = nameId`);

  const streets = db.prepare<object, StreetRow>(`
    SELECT id, lat, lng, details FROM streets WHERE nameId = :nameId
    ORDER BY (
      SELECT count(*) FROM json_each(:locality) WHERE instr(locality, value)
    ) DESC, ${squaredDistance}
    LIMIT ${MOST_STREETS_OF_A_NAME}`);

  const withPostcode = db.prepare<[string], StreetRow>(`
    SELECT id, lat, lng, details FROM postcodes JOIN streets ON id = streetId
    WHERE key = ? LIMIT ${MOST_STREETS_OF_A_POSTCODE + 1}`);

  const houses = db.prepare<[number, string], House>(
    `SELECT ${houseColumns} FROM houses WHERE streetId = ? AND key = ?`,
  );

  // The other side of the street counts as twenty numbers further off.
  const neighbour = db.prepare<object, House>(`
    SELECT ${houseColumns} FROM houses WHERE streetId = :id
    ORDER BY abs(CAST(key AS INTEGER) - :number)
      + 20 * (abs(CAST(key AS INTEGER) - :number) % 2)
    LIMIT 1`);

  const localityWords = db
    .prepare<[string], string>(
      `SELECT word FROM localityWords
       WHERE word IN (SELECT value FROM json_each(?))`,
    )
    .pluck();

  const toStreet = ({ id, details, ...point }: StreetRow): Street => ({
    ...(JSON.parse(details) as StreetDetails),
    ...point,
    houses: (key) => houses.all(id, key),
    neighbour: (number) => neighbour.get({ id, number }),
  });

  return {
    alphabet: db
      .prepare<[], string>('SELECT letters FROM alphabet')
      .pluck()
      .get()!,

    /** The names that account for most of the lookups, then the nearest. */
    names: (lookups: Lookup[], near: Point) =>
      names.all({
        terms: JSON.stringify(lookups.map(({ terms }) => terms)),
        prefixes: JSON.stringify(lookups.map(({ prefix }) => prefix ?? null)),
        ...from(near),
      }),

    /** The streets of a name with most of `locality`'s texts, then the nearest. */
    streets: (nameId: number, locality: string[], near: Point) =>
      streets
        .all({ nameId, locality: JSON.stringify(locality), ...from(near) })
        .map(toStreet),

    /** The streets of a postcode, if they are few enough to choose from. */
    streetsWithPostcode(key: string) {
      const rows = withPostcode.all(key);
      return rows.length > MOST_STREETS_OF_A_POSTCODE ? [] : rows.map(toStreet);
    },

    /** Those of `words` that belong to a town or a postcode of this map. */
    localityWords: (words: string[]) =>
      localityWords.all(JSON.stringify(words)),

    close: () => void db.close(),
  };
}
