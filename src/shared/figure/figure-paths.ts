import { getArrowPath, getCapsulePath, getEllipsePath } from './path-shapes';
import type { BodyPart, Pose, Side } from './pose';

const RADII = {
  head: 12.5,
  chest: 16,
  waist: 12,
  thigh: 12.5,
  knee: 8.5,
  ankle: 4.8,
  toe: 3,
  shoulder: 8.5,
  elbow: 6.5,
  wrist: 5,
  glove: 10.5,
  palm: 6,
  fingertips: 3,
};
const SHADOW = { y: 190, radiusX: 54, radiusY: 4.5 };

export type FigurePaths = Record<BodyPart | 'shadow' | 'arrow', string>;

function getHandPath({ joints, activeParts, openHand }: Pose, side: Side): string {
  'worklet';
  const hand = joints[`${side}Hand`];
  if (!openHand || !activeParts.includes(`${side}Arm`)) {
    return getEllipsePath(hand, RADII.glove, RADII.glove);
  }
  const fingertips = [hand[0] + openHand[0], hand[1] + openHand[1]] as const;
  return getCapsulePath(hand, RADII.palm, fingertips, RADII.fingertips);
}

function getArmPath(pose: Pose, side: Side): string {
  'worklet';
  const elbow = pose.joints[`${side}Elbow`];
  return (
    getCapsulePath(pose.joints[`${side}Shoulder`], RADII.shoulder, elbow, RADII.elbow) +
    getCapsulePath(elbow, RADII.elbow, pose.joints[`${side}Hand`], RADII.wrist) +
    getHandPath(pose, side)
  );
}

function getLegPath({ joints }: Pose, side: Side): string {
  'worklet';
  const knee = joints[`${side}Knee`];
  const ankle = joints[`${side}Ankle`];
  return (
    getCapsulePath(joints.hip, RADII.thigh, knee, RADII.knee) +
    getCapsulePath(knee, RADII.knee, ankle, RADII.ankle) +
    getCapsulePath(ankle, RADII.ankle, joints[`${side}Toe`], RADII.toe)
  );
}

/** Returns the SVG path data of each shape. It runs on the UI thread and in Node too. */
export function getFigurePaths(pose: Pose): FigurePaths {
  'worklet';
  const { head, chest, hip } = pose.joints;
  return {
    shadow: getEllipsePath([hip[0], SHADOW.y], SHADOW.radiusX, SHADOW.radiusY),
    head: getEllipsePath(head, RADII.head, RADII.head),
    torso: getCapsulePath(chest, RADII.chest, hip, RADII.waist),
    leadArm: getArmPath(pose, 'lead'),
    rearArm: getArmPath(pose, 'rear'),
    leadLeg: getLegPath(pose, 'lead'),
    rearLeg: getLegPath(pose, 'rear'),
    arrow: pose.arrow ? getArrowPath(pose.arrow) : 'M0 0',
  };
}
