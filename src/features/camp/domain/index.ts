export { type CampProgress, type CampSessionProgress, getCampProgress } from './camp-progress';
export {
  CAMP_PHASE_LABELS,
  CAMP_PHASES,
  CAMP_WORKOUTS,
  type CampPhase,
  findCampSession,
  listCampSessions,
} from './camp-sessions';
