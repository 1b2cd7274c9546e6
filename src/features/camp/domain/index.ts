export {
  type CampProgress,
  type CampSessionProgress,
  findLockedSession,
  getCampProgress,
} from './camp-progress';
export {
  CAMP_PHASE_LABELS,
  CAMP_PHASES,
  CAMP_WORKOUTS,
  type CampPhase,
  findCampSession,
  listCampSessions,
} from './camp-sessions';
