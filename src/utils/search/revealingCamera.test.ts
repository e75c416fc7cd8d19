import { findRevealingCamera } from './revealingCamera';

const VIEWPORT = { center: { lat: 50.5, lon: 70.5 }, zoom: 15, bounds: [70, 50, 71, 51] };
const POINT = { lat: 50.4, lon: 70.2 };

test('a pin above the mini card needs no move', () => {
  expect(findRevealingCamera(POINT, VIEWPORT, { height: 844, fontScale: 1 })).toBeNull();
});

test.each([
  ['a small phone', { height: 568, fontScale: 1 }],
  ['large text', { height: 844, fontScale: 2 }],
])('with %s, the same pin moves above the centre', (_name, windowSize) => {
  const camera = findRevealingCamera(POINT, VIEWPORT, windowSize);

  expect(camera.center.lat).toBeLessThan(POINT.lat);
});

test('on a small phone, the card covers a pin at the centre', () => {
  const camera = findRevealingCamera(VIEWPORT.center, VIEWPORT, { height: 568, fontScale: 1 });

  expect(camera.center.lat).toBeLessThan(VIEWPORT.center.lat);
});
