import POSES from './poses.json';

export type PoseName = keyof typeof POSES;
export type Pose = (typeof POSES)[PoseName];

export function getPose(name: PoseName): Pose {
  return POSES[name];
}
