import fc from 'fast-check';

import { zPricesRequest } from '@/lib/api/generated/zod.gen';
import { loadCities } from '@/lib/loadCities';

import { findNearestCity, type CitiesByArea } from './region';

it.each([
  [45.52, -122.68, 'Portland, OR, United States'],
  [43.66, -70.26, 'Portland, ME, United States'],
  [53.8, -1.55, 'Leeds, United Kingdom'],
  [-33.87, 151.21, 'Sydney, Australia'],
  [64.15, -21.94, 'Reykjavík, Iceland'],
  [30, -40, null],
])('reduces %d, %d to %s', (latitude, longitude, expectedRegion) => {
  expect(findNearestCity({ latitude, longitude }, loadCities())).toBe(expectedRegion);
});

// One degree of latitude is 111.2 km.
it.each([
  [1.34, 'Origin, Area'],
  [1.36, null],
])('applies the 150 km limit at latitude %d', (latitude, expectedRegion) => {
  const cities: CitiesByArea = { Area: [['Origin', 0, 0]] };

  expect(findNearestCity({ latitude, longitude: 0 }, cities)).toBe(expectedRegion);
});

it('measures across the antimeridian', () => {
  const cities: CitiesByArea = {
    Area: [
      ['West', 0, 179.9],
      ['East', 0, -179],
    ],
  };

  expect(findNearestCity({ latitude: 0, longitude: -179.9 }, cities)).toBe('West, Area');
});

it('finds a city from any position within 0.9 degrees of it', () => {
  const offset = fc.double({ min: -0.9, max: 0.9, noNaN: true });
  const origin = fc.tuple(fc.integer({ min: -89, max: 89 }), fc.integer({ min: -180, max: 180 }));
  fc.assert(
    fc.property(origin, offset, offset, ([latitude, longitude], northOffset, eastOffset) => {
      const position = { latitude: latitude + northOffset, longitude: longitude + eastOffset };
      return findNearestCity(position, { Area: [['City', latitude, longitude]] }) === 'City, Area';
    }),
    { seed: 1 },
  );
});

it('lists only regions that the server accepts', () => {
  const regions = Object.entries(loadCities()).flatMap(([area, cities]) =>
    cities.map(([name]) => `${name}, ${area}`),
  );

  expect(
    regions.filter((region) => !zPricesRequest.shape.region.safeParse(region).success),
  ).toEqual([]);
});
