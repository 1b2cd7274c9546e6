import defense from './poses/defense.json';
import elbows from './poses/elbows.json';
import kicks from './poses/kicks.json';
import knees from './poses/knees.json';
import punches from './poses/punches.json';

const POSES = { ...punches, ...kicks, ...knees, ...elbows, ...defense };

/** Poses face right in a square of this size, with y pointing down. */
export const CANVAS_SIZE = 200;

export type Point = readonly [x: number, y: number];
export type CubicCurve = readonly [start: Point, control1: Point, control2: Point, end: Point];

/** The lead side is the one far from the viewer. */
export type Side = 'lead' | 'rear';
export type BodyPart = 'head' | 'torso' | `${Side}${'Arm' | 'Leg'}`;
export type JointName =
  'head' | 'chest' | 'hip' | `${Side}${'Shoulder' | 'Elbow' | 'Hand' | 'Knee' | 'Ankle' | 'Toe'}`;

export interface Pose {
  joints: Record<JointName, Point>;
  /** The parts that take the accent color. */
  activeParts: BodyPart[];
  /** The path of a motion that the side view hides. */
  arrow?: CubicCurve;
  /** Replaces the active arm's glove with an open hand: the offset from wrist to fingertips. */
  openHand?: Point;
}

export type PoseName = keyof typeof POSES;

export const POSE_NAMES = Object.keys(POSES) as PoseName[];

export function getPose(name: PoseName): Pose {
  // TypeScript infers number[] for the points of a JSON module.
  return POSES[name] as unknown as Pose;
}
