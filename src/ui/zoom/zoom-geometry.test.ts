import { clampOffset, zoomAround } from './zoom-geometry';

const VIEWPORT = { width: 400, height: 800 };
const FITTED_RECEIPT = { width: 100, height: 800 };

test('zooming keeps the point under the fingers in place', () => {
  const zoomed = zoomAround({ zoom: 1, x: 0, y: 0 }, 3, { x: 10, y: -100 });

  expect(zoomed).toEqual({ zoom: 3, x: -20, y: 200 });
});

test("a drag stops at the content's edge", () => {
  expect(clampOffset({ zoom: 2, x: 0, y: 999 }, FITTED_RECEIPT, VIEWPORT).y).toBe(400);
});

test('content that is narrower than the viewport stays centered', () => {
  expect(clampOffset({ zoom: 2, x: 50, y: 0 }, FITTED_RECEIPT, VIEWPORT).x).toBe(0);
});
