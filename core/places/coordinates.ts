import type { Point } from './point';

const decimal = String.raw`([-+]?\d{1,3}\.\d+)`;
const pair = String.raw`${decimal}\s*,[\s+]*${decimal}`;

// A link may hold both the marked place and the centre of the view, so the
// patterns for a marked place come first.
const decimalPatterns = [
  `!3d${decimal}!4d${decimal}`,
  `mlat=${decimal}&mlon=${decimal}`,
  `[?&](?:q|query|destination|daddr|coordinate|to)=(?:loc:|ll\\.)?${pair}`,
  `/(?:place|search)/${pair}`,
  `(?:[?&]ll=|geo:|/@)${pair}`,
  String.raw`#map=\d+/${decimal}/${decimal}`,
  String.raw`^\(?${decimal}°?[\s,;/]+${decimal}°?\)?$`,
  String.raw`^\(?(-?\d{1,3},\d+)[,;]?\s+(-?\d{1,3},\d+)\)?$`,
].map((pattern) => new RegExp(pattern));

const part = String.raw`(\d{1,3}(?:[.,]\d+)?)\s*`;
const angle = String.raw`${part}°?\s*(?:${part}['′’]\s*)?(?:${part}["″”]\s*)?`;
const compassPattern = new RegExp(
  String.raw`^${angle}([NS])[\s,;]*${angle}([EW])$`,
  'i',
);

const number = (text = '0') => Number(text.replace(',', '.'));

function degrees([whole, minutes, seconds, side]: (string | undefined)[]) {
  const size = number(whole) + number(minutes) / 60 + number(seconds) / 3600;
  return /[SW]/i.test(side ?? '') ? -size : size;
}

function findPoint(text: string): Point | null {
  for (const pattern of decimalPatterns) {
    const found = pattern.exec(text);
    if (found) return { lat: number(found[1]), lng: number(found[2]) };
  }
  const found = compassPattern.exec(text);
  return (
    found && { lat: degrees(found.slice(1)), lng: degrees(found.slice(5)) }
  );
}

/** Reads pasted coordinates, or a map link that holds them. */
export function readCoordinates(pasted: string): Point | { error: string } {
  const text = pasted
    .slice(0, 2000)
    .replace(/%2C/gi, ',')
    .replace(/(%20|\s)+/g, ' ')
    .replace(/−/g, '-')
    .trim();
  const point = findPoint(text);
  if (!point || (point.lat === 0 && point.lng === 0)) {
    return {
      error: /https?:|geo:/i.test(text)
        ? 'This link holds no coordinates. Open it, hold a finger on the house, and copy the numbers shown.'
        : 'Paste coordinates like 47.1410, 9.5209, or a map link that holds them.',
    };
  }
  if (Math.abs(point.lat) > 90 || Math.abs(point.lng) > 180) {
    return { error: 'These numbers are no place on Earth. Latitude is first.' };
  }
  return point;
}

export const coordinatesText = ({ lat, lng }: Point) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
