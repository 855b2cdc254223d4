import { buildMapLink } from '../../src/utils/mapLink';

test.each([
  [48.137154, -11.576124, '48.13715,-11.57612'],
  [0, 180, '0.00000,180.00000'],
  [-0.000001, 1e-7, '0.00000,0.00000'],
])('formats %p, %p as %s', (lat, lng, query) => {
  expect(buildMapLink({ lat, lng })).toBe(
    `https://www.google.com/maps/search/?api=1&query=${query}`,
  );
});
