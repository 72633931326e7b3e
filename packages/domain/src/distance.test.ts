import { expect, test } from 'vitest';

import { calculateDistanceKilometers } from './distance.ts';

test('Chennai is 290 km from Bengaluru', () => {
  const chennai = { latitude: 13.0827, longitude: 80.2707 };
  const bengaluru = { latitude: 12.9716, longitude: 77.5946 };

  expect(calculateDistanceKilometers(chennai, bengaluru)).toBeCloseTo(290, 0);
});
