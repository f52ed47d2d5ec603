import {
  calculateDistance,
  createRegion,
  formatPosition,
  isLoadableRegion,
  parsePosition,
} from './positions';

it('calculates the distance between London and Berlin', () => {
  const distanceKm = calculateDistance(
    { lat: 51.5085, lng: -0.1257 },
    { lat: 52.5244, lng: 13.4105 },
    'kilometers',
  );

  expect(distanceKm).toBeCloseTo(932, 0);
});

it('reads a formatted position back unchanged', () => {
  const position = { lat: -33.8678512, lng: 151.2073204 };

  expect(parsePosition(formatPosition(position))).toEqual(position);
});

it.each([
  ' 40.4,-3.7 ',
  '40,4 -3,7',
  '40,4, -3,7',
  '40,4; −3,7',
  '(40.4, -3.7)',
  '40.4° N, 3.7° W',
  '40,4°N 3,7°O',
])('reads the position "%s"', (text) => {
  expect(parsePosition(text)).toEqual({ lat: 40.4, lng: -3.7 });
});

it.each(['', '52.5', '52,5', '91, 0', '0, 181', 'Berlin', '13.4 E, 52.5 N'])(
  'rejects the position "%s"',
  (text) => {
    expect(parsePosition(text)).toBeNull();
  },
);

it('doubles the longitude span at 60 degrees of latitude', () => {
  expect(createRegion({ lat: 60, lng: 0 }, 1).lngSpan).toBeCloseTo(2);
});

it.each([
  [0, false],
  [0.05, true],
  [20, false],
])('reports a span of %d degrees as loadable: %s', (span, expectedResult) => {
  expect(isLoadableRegion(createRegion({ lat: 0, lng: 0 }, span))).toBe(expectedResult);
});
