/** The coordinate space of a signature, independent of the screen size. */
export const SIGNATURE_SIZE = { width: 600, height: 320 };

/** Rejects a tap or an accidental touch. */
const MIN_SIGNATURE_LENGTH = 100;

export interface Point {
  x: number;
  y: number;
}

export type Stroke = readonly Point[];

function measureStroke(stroke: Stroke): number {
  return stroke.reduce((length, point, index) => {
    const previousPoint = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
  }, 0);
}

export function isSignature(strokes: readonly Stroke[]): boolean {
  return strokes.reduce((length, stroke) => length + measureStroke(stroke), 0) >= MIN_SIGNATURE_LENGTH;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data that smooths `stroke`: each point controls a quadratic curve to the next midpoint. */
export function createStrokePath(stroke: Stroke): string {
  const [firstPoint] = stroke;
  if (!firstPoint) return '';

  const curves = stroke.map((point, index) => {
    const nextPoint = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  // The short line gives a single point a nonzero length, so that it renders as a dot.
  return `M${formatPoint(firstPoint)}h0.1${curves.join('')}`;
}
