import type { Coordinates } from '../distance.ts';
import { normalizeDigits } from './normalize.ts';

const SEXAGESIMAL_PATTERN = /(\d{1,2})°\s*(\d{1,2})['′’]\s*(\d{1,2}(?:\.\d+)?)["″”]/g;
/** In a Google Maps link this is the pin; the pair after `@` is only the centre of the view. */
const MAP_PIN_PATTERN = /!3d(\d{1,2}\.\d+)!4d(\d{2}\.\d+)/;
const PAIR_PATTERN = /(?:^|[^\d.-])(\d{1,2}\.\d+)[°N\s,+]+(\d{2}\.\d+)/i;

/** India's bounding box. It also excludes a pair whose latitude and longitude are swapped. */
function isInIndia({ latitude, longitude }: Coordinates): boolean {
  return latitude >= 6 && latitude <= 38 && longitude >= 68 && longitude <= 98;
}

/** Parses a position in India: decimal degrees, degrees with minutes and seconds, or a map link. */
export function parseCoordinates(text: string): Coordinates | null {
  const decimalText = normalizeDigits(text)
    .replace(/%2C|%20/gi, ',')
    .replace(SEXAGESIMAL_PATTERN, (_match, degrees: string, minutes: string, seconds: string) =>
      (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600).toFixed(6),
    );
  const match = MAP_PIN_PATTERN.exec(decimalText) ?? PAIR_PATTERN.exec(decimalText);
  if (match === null) return null;
  const coordinates = { latitude: Number(match[1]), longitude: Number(match[2]) };
  return isInIndia(coordinates) ? coordinates : null;
}

/** Five decimal places are about one metre. */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}
