export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` offset the content from the viewport's center. At `zoom` 1 the content fits. */
export interface ZoomTransform extends Point {
  zoom: number;
}

/** Keeps the content under `focus`, a point relative to the viewport's center, in place. */
export function zoomAround(transform: ZoomTransform, zoom: number, focus: Point): ZoomTransform {
  'worklet';
  const factor = zoom / transform.zoom;
  return {
    zoom,
    x: focus.x + (transform.x - focus.x) * factor,
    y: focus.y + (transform.y - focus.y) * factor,
  };
}

/** Stops the content's edges at the viewport's, and centers an axis on which the content fits. */
export function clampOffset(transform: ZoomTransform, fitted: Size, viewport: Size): ZoomTransform {
  'worklet';
  const { zoom, x, y } = transform;
  const maxX = Math.max(0, (fitted.width * zoom - viewport.width) / 2);
  const maxY = Math.max(0, (fitted.height * zoom - viewport.height) / 2);
  return { zoom, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
