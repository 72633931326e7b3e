import { expect, test } from 'vitest';

import { parseCoordinates } from './parse-coordinates.ts';

test.each([
  '13.0418, 80.2341',
  '13.0418 80.2341',
  '(13.0418,80.2341)',
  '13.0418° N, 80.2341° E',
  `13°02'30.48"N 80°14'02.76"E`,
  'geo:13.0418,80.2341?z=17',
  'https://maps.apple.com/?ll=13.0418%2C80.2341',
  'https://www.google.com/maps/@13.0418,80.2341,17z',
  'https://www.google.com/maps/place/Sample/@13.05,80.21,17z/data=!3d13.0418!4d80.2341',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ latitude: 13.0418, longitude: 80.2341 });
});

test.each([
  ['a swapped pair', '80.2341, 13.0418'],
  ['a negative latitude', '-13.0418, 80.2341'],
  ['a latitude alone', '13.0418'],
  ['a short link', 'https://maps.app.goo.gl/abc123'],
])('rejects %s', (_description, text) => {
  expect(parseCoordinates(text)).toBeNull();
});
