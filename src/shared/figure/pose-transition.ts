import { interpolatePoint } from './path-shapes';
import { getPose, type JointName, type Pose } from './pose';

const GUARD_POSE = getPose('guard');
/** The share of a transition that is spent returning to the guard. */
const RECOVERY_FRACTION = 0.4;

function interpolateJoints(start: Pose, end: Pose, fraction: number): Pose['joints'] {
  'worklet';
  const easedFraction = 1 - (1 - fraction) ** 2;
  const joints = { ...start.joints };
  for (const name of Object.keys(joints) as JointName[]) {
    joints[name] = interpolatePoint(start.joints[name], end.joints[name], easedFraction);
  }
  return joints;
}

/** Passes through the guard, so that a repeated strike is visibly thrown again. */
export function getTransitionPose(start: Pose, end: Pose, progress: number): Pose {
  'worklet';
  // The first frame's timestamp can precede the animation's start, which makes `progress` negative.
  if (progress < 0) return start;
  const startsInGuard = start.activeParts.length === 0;
  const recoveryFraction = startsInGuard ? 0 : RECOVERY_FRACTION;
  if (progress < recoveryFraction) {
    const joints = interpolateJoints(start, GUARD_POSE, progress / recoveryFraction);
    return { ...GUARD_POSE, joints };
  }
  const extension = (progress - recoveryFraction) / (1 - recoveryFraction);
  return { ...end, joints: interpolateJoints(GUARD_POSE, end, extension) };
}
