import type { CubicCurve, Point } from './pose';

const ARROW_SAMPLE_COUNT = 16;
const ARROW_SHAFT_RADIUS = 2.2;
const ARROW_HEAD_RADIUS = 6;
const ARROW_HEAD_LENGTH = 10;

/** Formats the point that lies `distance` from `origin` at `angle` radians. */
function formatPolarPoint(origin: Point, angle: number, distance: number): string {
  'worklet';
  const x = origin[0] + Math.cos(angle) * distance;
  const y = origin[1] + Math.sin(angle) * distance;
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function getAngle(start: Point, end: Point): number {
  'worklet';
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Ellipses and capsules wind clockwise, so several in one path fill as their union. */
export function getEllipsePath(center: Point, radiusX: number, radiusY: number): string {
  'worklet';
  const left = formatPolarPoint(center, Math.PI, radiusX);
  const right = formatPolarPoint(center, 0, radiusX);
  return `M${left}A${radiusX} ${radiusY} 0 0 1 ${right}A${radiusX} ${radiusY} 0 0 1 ${left}Z`;
}

/** Returns the outline of two circles joined by their outer tangents. */
export function getCapsulePath(
  start: Point,
  startRadius: number,
  end: Point,
  endRadius: number,
): string {
  'worklet';
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const taper = startRadius - endRadius;
  if (length <= taper) return getEllipsePath(start, startRadius, startRadius);

  const axisAngle = getAngle(start, end);
  const tangentAngle = Math.acos(taper / length);
  const startLeft = formatPolarPoint(start, axisAngle - tangentAngle, startRadius);
  const startRight = formatPolarPoint(start, axisAngle + tangentAngle, startRadius);
  const startTip = formatPolarPoint(start, axisAngle, -startRadius);
  const endLeft = formatPolarPoint(end, axisAngle - tangentAngle, endRadius);
  const endRight = formatPolarPoint(end, axisAngle + tangentAngle, endRadius);
  const endTip = formatPolarPoint(end, axisAngle, endRadius);
  // Each cap is two arcs, because rounding displaces the center of an arc of about 180 degrees.
  const startArc = `A${startRadius} ${startRadius} 0 0 1 `;
  const endArc = `A${endRadius} ${endRadius} 0 0 1 `;
  return (
    `M${startLeft}L${endLeft}${endArc}${endTip}${endArc}${endRight}` +
    `L${startRight}${startArc}${startTip}${startArc}${startLeft}Z`
  );
}

/** Evaluates the curve by De Casteljau's algorithm. */
function sampleCurve(curve: CubicCurve, fraction: number): { point: Point; angle: number } {
  'worklet';
  const [start, control1, control2, end] = curve;
  const middle = interpolatePoint(control1, control2, fraction);
  const before = interpolatePoint(interpolatePoint(start, control1, fraction), middle, fraction);
  const after = interpolatePoint(middle, interpolatePoint(control2, end, fraction), fraction);
  return { point: interpolatePoint(before, after, fraction), angle: getAngle(before, after) };
}

/** Returns an arrow whose shaft widens along `curve` and whose head extends past its end. */
export function getArrowPath(curve: CubicCurve): string {
  'worklet';
  const leftEdge = [];
  const rightEdge = [];
  for (let sampleIndex = 0; sampleIndex <= ARROW_SAMPLE_COUNT; sampleIndex++) {
    const fraction = sampleIndex / ARROW_SAMPLE_COUNT;
    const { point, angle } = sampleCurve(curve, fraction);
    const radius = ARROW_SHAFT_RADIUS * Math.sqrt(fraction);
    leftEdge.push(formatPolarPoint(point, angle - Math.PI / 2, radius));
    rightEdge.unshift(formatPolarPoint(point, angle + Math.PI / 2, radius));
  }

  const { point: end, angle: endAngle } = sampleCurve(curve, 1);
  const head = [
    formatPolarPoint(end, endAngle - Math.PI / 2, ARROW_HEAD_RADIUS),
    formatPolarPoint(end, endAngle, ARROW_HEAD_LENGTH),
    formatPolarPoint(end, endAngle + Math.PI / 2, ARROW_HEAD_RADIUS),
  ];
  return `M${[...leftEdge, ...head, ...rightEdge].join('L')}Z`;
}
