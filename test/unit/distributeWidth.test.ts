import { distributeWidth } from '../../src/utils/distributeWidth';

test('widths are equal when every preference fits', () => {
  expect(distributeWidth(210, [40, 70, 60], 50)).toEqual([70, 70, 70]);
});

test('a wide preference borrows from the others', () => {
  expect(distributeWidth(210, [40, 80, 40], 50)).toEqual([60, 90, 60]);
});

test('a preference that cannot fit takes nothing from one that can', () => {
  expect(distributeWidth(210, [200, 75, 40], 50)).toEqual([85, 75, 50]);
});
