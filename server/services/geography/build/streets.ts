import { iso1A2Code } from '@rapideditor/country-coder';
import { type Point, straightLineM } from '@roundbrush/core/places/point';
import { fold } from '@roundbrush/core/text/fold';
import type { StreetDetails } from '../addresses/index-file';
import type { Gatherer, Sighting } from './gather';
import { grid, middleOf, nearest } from './grid';
import { settlementFinder } from './settlements';
import { commonest, groupBy } from './tally';

export interface FoundStreet {
  point: Point;
  details: StreetDetails;
  houses: Sighting[];
}

const stretchGrid = grid(800);
const townGrid = grid(400);
/** With fewer houses than this, a missing number says nothing. */
const NUMBERED_FROM = 3;

/** Splits what bears one name into stretches with no long gap inside them. */
function stretchesOf(sightings: Sighting[]): Sighting[][] {
  const unvisited = groupBy(sightings, stretchGrid.squareOf);
  const stretches: Sighting[][] = [];
  for (const [first, inFirst] of unvisited) {
    unvisited.delete(first);
    const squares = [inFirst];
    for (const inSquare of squares) {
      for (const square of stretchGrid.squaresAround(inSquare[0]!)) {
        if (unvisited.has(square)) squares.push(unvisited.get(square)!);
        unvisited.delete(square);
      }
    }
    stretches.push(squares.flat());
  }
  return stretches;
}

/** Sorts the sightings of one street name into the streets that bear it. */
export function streetSorter(gathered: Gatherer) {
  const placesAt = settlementFinder(gathered.settlements);
  const taggedTowns = gathered.townsBySquare(townGrid.squareOf);

  /** Many houses and most roads name no town, and take their neighbours'. */
  function withTowns(stretch: Sighting[]): Sighting[] {
    const tagged = groupBy(
      stretch.filter(({ town }) => town),
      townGrid.squareOf,
    );
    // A short street is in one town, even where two centres are equally near.
    const middle = middleOf(stretch);
    const short = stretch.every((s) => straightLineM(s, middle) < 500);
    const townAt = (point: Point) =>
      taggedTowns.get(townGrid.squareOf(point)) ?? placesAt(point).towns[0];
    const townOfAll = short ? townAt(middle) : undefined;
    const [usualTown = null] = commonest(stretch.map(({ town }) => town));

    return stretch.map((sighting) => {
      if (sighting.town) return sighting;
      const neighbour = nearest(
        sighting,
        townGrid.squaresAround(sighting).flatMap((s) => tagged.get(s) ?? []),
      );
      const town =
        neighbour?.town ?? townOfAll ?? townAt(sighting) ?? usualTown;
      return { ...sighting, town };
    });
  }

  function describe(sightings: Sighting[], stretch: Sighting[]): FoundStreet {
    const numbered =
      stretch.filter(({ number }) => number).length >= NUMBERED_FROM;
    const point = middleOf(sightings);
    const { towns, districts } = placesAt(point);
    const all = (
      field: 'name' | 'town' | 'district' | 'postcode' | 'country',
    ) => commonest(sightings.map((sighting) => sighting[field]));
    const [town = null] = all('town');
    const nearby = new Set([...all('district'), ...districts, ...towns]);
    return {
      point,
      houses: sightings.filter(({ number }) => number),
      details: {
        name: all('name')[0]!,
        town,
        district: null,
        country:
          iso1A2Code(all('country')[0] ?? '') ??
          iso1A2Code([point.lng, point.lat]),
        postcodes: all('postcode'),
        nearby: [...nearby].filter((name) => name !== town),
        numbered,
        stray: !numbered && !stretch.some(({ own }) => own),
      },
    };
  }

  const byTown = <Item>(
    items: Item[],
    townOf: (item: Item) => string | null,
  ) => [...groupBy(items, (item) => fold(townOf(item) ?? '')).values()];

  return (sightings: Sighting[]): FoundStreet[] => {
    const streets = stretchesOf(sightings).flatMap((stretch) =>
      byTown(withTowns(stretch), ({ town }) => town).map((inTown) =>
        describe(inTown, stretch),
      ),
    );
    // A city may have a dozen High Streets, and a choice must tell them apart.
    for (const namesakes of byTown(streets, ({ details }) => details.town)) {
      if (namesakes.length === 1) continue;
      for (const { details } of namesakes) {
        details.district = details.nearby[0] ?? null;
      }
    }
    return streets;
  };
}
