import { COLORS_BY_SCHEME } from '@core/theme/colors';
import { Resvg } from '@resvg/resvg-js';

import { type FigureTone, getFigureLayers, getFigurePalette } from '../figure-layers';
import { getFigurePaths } from '../figure-paths';
import {
  CANVAS_SIZE,
  getPose,
  type JointName,
  type Point,
  POSE_NAMES,
  type PoseName,
} from '../pose';

type Bone = [start: JointName, end: JointName, length: number];

const BONES: Bone[] = [
  ['chest', 'head', 31],
  ['hip', 'chest', 44],
  ...(['lead', 'rear'] as const).flatMap((side): Bone[] => [
    [`${side}Shoulder`, `${side}Elbow`, 34],
    [`${side}Elbow`, `${side}Hand`, 34],
    ['hip', `${side}Knee`, 42],
    [`${side}Knee`, `${side}Ankle`, 40],
  ]),
];
/** A bone that points at the viewer is foreshortened. Only rounding makes one longer. */
const BONE_SCALE = { min: 0.65, max: 1.05 };
const MIN_DISTINCT_JOINT_DISTANCE = 10;

function getDistance(start: Point, end: Point) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

function listDisproportionateBones(poseName: PoseName) {
  const { joints } = getPose(poseName);
  return BONES.filter(([start, end, length]) => {
    const scale = getDistance(joints[start], joints[end]) / length;
    return scale < BONE_SCALE.min || scale > BONE_SCALE.max;
  }).map(([start, end]) => `${poseName}: ${start} to ${end}`);
}

function isInsideCanvas(poseName: PoseName) {
  const pathData = Object.values(getFigurePaths(getPose(poseName))).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"><path d="${pathData}"/></svg>`;
  const { x, y, width, height } = new Resvg(svg, { font: { loadSystemFonts: false } }).getBBox()!;
  return x >= 0 && y >= 0 && x + width <= CANVAS_SIZE && y + height <= CANVAS_SIZE;
}

function areSimilar(firstName: PoseName, secondName: PoseName) {
  const secondJoints = getPose(secondName).joints;
  return Object.entries(getPose(firstName).joints).every(
    ([name, point]) =>
      getDistance(point, secondJoints[name as JointName]) < MIN_DISTINCT_JOINT_DISTANCE,
  );
}

function listAccentShapes(poseName: PoseName, tone: FigureTone) {
  const colors = COLORS_BY_SCHEME.dark;
  return getFigureLayers(getPose(poseName), getFigurePalette(colors, tone))
    .filter(({ paint }) => paint.fill === colors.accent)
    .map(({ shape }) => shape);
}

it('keeps limb lengths consistent across poses', () => {
  expect(POSE_NAMES.flatMap(listDisproportionateBones)).toEqual([]);
});

it('draws every pose inside the canvas', () => {
  expect(POSE_NAMES.filter((poseName) => !isInsideCanvas(poseName))).toEqual([]);
});

it('has no two poses with the same joint positions', () => {
  const similarPairs = POSE_NAMES.flatMap((firstName, firstIndex) =>
    POSE_NAMES.slice(firstIndex + 1)
      .filter((secondName) => areSimilar(firstName, secondName))
      .map((secondName) => [firstName, secondName]),
  );

  expect(similarPairs).toEqual([]);
});

it('fills the striking limb and its arrow with the accent color', () => {
  expect(listAccentShapes('lead_hook', 'default')).toEqual(['leadArm', 'arrow']);
});

it('uses no accent in the muted tone', () => {
  expect(listAccentShapes('lead_hook', 'muted')).toEqual([]);
});
