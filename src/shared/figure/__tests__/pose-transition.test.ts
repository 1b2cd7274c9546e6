import range from 'lodash/range';

import { getFigurePaths } from '../figure-paths';
import { getPose, POSE_NAMES } from '../pose';
import { getTransitionPose } from '../pose-transition';

const PROGRESS_STEPS = range(21).map((stepIndex) => stepIndex / 20);
const guard = getPose('guard');
const jab = getPose('jab');
const leadHook = getPose('lead_hook');

it('starts at the joints of the previous pose', () => {
  expect(getTransitionPose(jab, leadHook, 0).joints).toEqual(jab.joints);
});

it('stays in the previous pose while the progress is negative', () => {
  expect(getTransitionPose(guard, jab, -0.01)).toEqual(guard);
});

it('ends at the next pose', () => {
  expect(getTransitionPose(jab, leadHook, 1)).toEqual(leadHook);
});

it('returns the hand to the guard between two jabs', () => {
  const handPoints = PROGRESS_STEPS.map(
    (progress) => getTransitionPose(jab, jab, progress).joints.leadHand,
  );

  expect(handPoints).toContainEqual(guard.joints.leadHand);
});

it('produces valid path data while a limb points at the viewer', () => {
  const pathData = POSE_NAMES.map(getPose).flatMap((pose) =>
    PROGRESS_STEPS.flatMap((progress) =>
      Object.values(getFigurePaths(getTransitionPose(pose, pose, progress))),
    ),
  );

  expect(pathData.filter((path) => path.includes('NaN'))).toEqual([]);
});
