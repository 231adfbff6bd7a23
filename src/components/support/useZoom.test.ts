import { clampTransform, scaleTransform } from './useZoom';

const SIZE = { width: 400, height: 600 };
const IDENTITY = { scale: 1, x: 0, y: 0 };

test('scaling keeps the content under the focus in place', () => {
  expect(scaleTransform(IDENTITY, 2, { x: 300, y: 150 }, SIZE)).toEqual({
    scale: 2,
    x: -100,
    y: 150,
  });
});

test('scaling down stops at the fitted, centered content', () => {
  const { scale, x, y } = scaleTransform({ scale: 2, x: -100, y: 150 }, 0.1, { x: 0, y: 0 }, SIZE);

  expect([scale, Math.hypot(x, y)]).toEqual([1, 0]);
});

test("dragging stops at the content's edge", () => {
  expect(clampTransform({ scale: 2, x: 900, y: -900 }, SIZE)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
