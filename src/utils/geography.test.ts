import { formatBoundingBox, isWithinBounds } from './geography';

test.each([
  [[37.6000004, 55.7, 37.7, 55.8], '37.60000,55.70000,37.70000,55.80000'],
  [[179, -17, 181, -16], '179.00000,-17.00000,-179.00000,-16.00000'],
  [[-200, -80, 200, 80], '-180.00000,-80.00000,180.00000,80.00000'],
])('formats bounds %j as bbox %s', (bounds, expectedBbox) => {
  expect(formatBoundingBox(bounds)).toBe(expectedBbox);
});

test.each([
  [-179.5, true],
  [179.5, true],
  [0, false],
])('longitude %d within bounds across the antimeridian is %s', (lon, expected) => {
  expect(isWithinBounds({ lat: 0, lon }, [179, -1, 181, 1])).toBe(expected);
});
