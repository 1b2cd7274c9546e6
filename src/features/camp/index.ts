export { assertCampSessionUnlocked } from './camp-gate';
export { useCampProgress } from './hooks/use-camp-progress';
export { CampScreen } from './screens/camp-screen';
