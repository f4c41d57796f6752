import type { Place } from '@roundbrush/core/places/location';
import { sketch, type Spot } from './sketch';
import { countryRoads, type Village, villages } from './villages';

// In the open Atlantic, so that no real coordinates fall on its roads.
const origin = { lat: 50.1, lng: -19.9 };

const PLOT_M = 25;
const PLOTS_BETWEEN_TURNINGS = 4;
const FRONT_GARDEN_M = 14;
const COUNTRY_STEP_M = 100;

const moved = ([east, north]: Spot, angle: number, metres: number): Spot => [
  east + Math.cos(angle) * metres,
  north + Math.sin(angle) * metres,
];
const angleOf = (from: Spot, to: Spot) =>
  Math.atan2(to[1] - from[1], to[0] - from[0]);

/** Spots about `stepM` apart on a line that swings to either side on its way. */
function winding(from: Spot, to: Spot, stepM: number, bends: number): Spot[] {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const angle = angleOf(from, to);
  const steps = Math.round(length / stepM);
  const swingM = (0.16 * length) / bends;
  const between = Array.from({ length: steps - 1 }, (_, i) => {
    const share = (i + 1) / steps;
    const turn = share * Math.PI * bends;
    const aside = swingM * (Math.sin(turn) + 0.35 * Math.sin(2 * turn));
    return moved(
      moved(from, angle, share * length),
      angle + Math.PI / 2,
      aside,
    );
  });
  return [from, ...between, to];
}

/** The made-up area: its OpenStreetMap elements, and every address in it. */
export function drawArea() {
  const map = sketch(origin);
  const addresses: Place[] = [];

  function drawStreet(name: string, town: string, spots: Spot[], kind: string) {
    map.way(spots, { highway: kind, name });
    // Odd numbers on the left and even on the right, from the second plot on.
    for (let plot = 1; plot < spots.length - 1; plot++) {
      const angle = angleOf(spots[plot]!, spots[plot + 1]!);
      const gate = moved(spots[plot]!, angle, PLOT_M / 2);
      for (const number of [2 * plot - 1, 2 * plot]) {
        const side = number % 2 === 1 ? 1 : -1;
        const door = moved(gate, angle + (side * Math.PI) / 2, FRONT_GARDEN_M);
        map.node(door, {
          'addr:housenumber': String(number),
          'addr:street': name,
          'addr:city': town,
          'addr:country': 'GB',
        });
        addresses.push({
          label: `${number} ${name}, ${town}`,
          ...map.pointAt(door),
          precision: 'house',
        });
      }
    }
  }

  function drawVillage({ name, center, heading, streets }: Village) {
    const [mainStreet, ...turnings] = streets;
    const angle = (heading * Math.PI) / 180;
    const halfM = (streets.length * PLOTS_BETWEEN_TURNINGS * PLOT_M) / 2;
    const start = moved(center, angle, -halfM);
    const end = moved(center, angle, halfM);
    const main = winding(start, end, PLOT_M, 3);
    map.node(center, { place: 'village', name });
    drawStreet(mainStreet, name, main, 'tertiary');

    for (const [i, street] of turnings.entries()) {
      const corner = main[(i + 1) * PLOTS_BETWEEN_TURNINGS]!;
      const side = i % 2 === 0 ? 1 : -1;
      const plots = 10 + (street.length % 5) * 3;
      const far = moved(corner, angle + (side * Math.PI) / 2, plots * PLOT_M);
      drawStreet(street, name, winding(corner, far, PLOT_M, 2), 'residential');
    }
    return { start, end };
  }

  const exits = new Map(villages.map((v) => [v.name, drawVillage(v)]));
  for (const [i, [from, to, highway]] of countryRoads.entries()) {
    const [a, b] = [from, to].map(([name, end]) => exits.get(name)![end]);
    map.way(winding(a!, b!, COUNTRY_STEP_M, 3 + (i % 3)), { highway });
  }
  return { elements: map.elements, addresses };
}
