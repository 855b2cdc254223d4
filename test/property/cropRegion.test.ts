import fc from 'fast-check';
import { adjustRegion, getCenteredRegion } from '../../src/utils/cropRegion';

const PARAMETERS = { seed: 20270108, numRuns: 300 };

const sideArbitrary = fc.integer({ min: 1, max: 4000 });

const cropArbitrary = fc
  .tuple(
    fc.record({ width: sideArbitrary, height: sideArbitrary }),
    fc.array(fc.constantFrom('left', 'right', 'up', 'down', 'zoomIn', 'zoomOut'), {
      size: 'medium',
    }),
  )
  .map(([image, adjustments]) => ({
    image,
    region: adjustments.reduce(
      (region, adjustment) => adjustRegion(image, region, adjustment) ?? region,
      getCenteredRegion(image),
    ),
  }));

test('a region stays within the image', () => {
  fc.assert(
    fc.property(cropArbitrary, ({ image, region: { x, y, size } }) => {
      expect(size).toBeGreaterThan(0);
      expect(
        Math.min(x, y, image.width - x - size, image.height - y - size),
      ).toBeGreaterThanOrEqual(0);
    }),
    PARAMETERS,
  );
});

test('moving the photo left reaches its right edge', () => {
  fc.assert(
    fc.property(cropArbitrary, ({ image, region }) => {
      fc.pre(region.size >= 16);
      let lastRegion = region;
      for (let next = region; next !== null; next = adjustRegion(image, next, 'left')) {
        lastRegion = next;
      }
      expect(lastRegion.x + lastRegion.size).toBe(image.width);
    }),
    PARAMETERS,
  );
});
