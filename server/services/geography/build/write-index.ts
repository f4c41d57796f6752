import { setImmediate } from 'node:timers/promises';
import { indexSchema, type StreetDetails } from '../addresses/index-file';
import { postcodeKey } from '../addresses/locality';
import { termsOf, wordingsOf } from '../addresses/street-name';
import { addressWords } from '../addresses/words';
import { coverage } from './coverage';
import { doorsOf } from './doors';
import { buildDatabase, type Gatherer } from './gather';
import type { BuildOptions } from './options';
import { type FoundStreet, streetSorter } from './streets';
import { commonest, Tally } from './tally';

const MOST_LETTERS = 64;

const localityWords = ({ town, nearby, postcodes }: StreetDetails) =>
  new Set([
    ...[town ?? '', ...nearby].flatMap(wordingsOf).flat(),
    ...postcodes.flatMap((code) => [postcodeKey(code), ...addressWords(code)]),
  ]);

/** Writes the address index to `path`, and says what it covers. */
export async function writeIndex(
  gathered: Gatherer,
  path: string,
  { progress, signal }: BuildOptions,
) {
  const db = buildDatabase(path, indexSchema);
  const insert = (table: string, columns: number) =>
    db.prepare(
      `INSERT OR IGNORE INTO ${table} VALUES (${Array(columns).fill('?').join()})`,
    );
  const add = {
    name: insert('names', 2),
    term: insert('terms', 3),
    street: insert('streets', 6),
    house: insert('houses', 6),
    postcode: insert('postcodes', 2),
    localityWord: insert('localityWords', 1),
  };
  const covered = coverage();
  const letters = new Tally();

  function writeStreet(nameId: number | bigint, street: FoundStreet) {
    const words = [...localityWords(street.details)];
    for (const word of words) add.localityWord.run(word);
    const { lastInsertRowid: streetId } = add.street.run(
      null,
      nameId,
      street.point.lat,
      street.point.lng,
      ` ${words.join(' ')} `,
      JSON.stringify(street.details),
    );
    for (const postcode of street.details.postcodes) {
      add.postcode.run(postcodeKey(postcode), streetId);
    }
    for (const [key, houses] of doorsOf(street)) {
      for (const { postcode, number, lat, lng } of houses) {
        add.house.run(streetId, key, postcode ?? '', number, lat, lng);
      }
    }
    covered.add(street);
  }

  function writeName(streets: FoundStreet[]) {
    const name = commonest(streets.map(({ details }) => details.name))[0]!;
    const { lastInsertRowid: nameId } = add.name.run(null, name);
    for (const [term, share] of termsOf(name)) {
      add.term.run(term, nameId, share);
      for (const letter of term.match(/\p{L}/gu) ?? []) letters.add(letter);
    }
    for (const street of streets) writeStreet(nameId, street);
  }

  try {
    const streetsOf = streetSorter(gathered);
    const total = gathered.count();
    let done = 0;
    for (const sightings of gathered.byName()) {
      writeName(streetsOf(sightings));
      done += sightings.length;
      progress?.('Indexing addresses', done / total);
      await setImmediate(undefined, { signal });
    }
    insert('alphabet', 1).run(letters.ranked().slice(0, MOST_LETTERS).join(''));
    db.exec('COMMIT');
    return covered.result();
  } finally {
    db.close();
  }
}
