export {
  CAMP_PHASE_LABELS,
  CAMP_PHASES,
  CAMP_WORKOUTS,
  type CampPhase,
  type CampSession,
  findCampSession,
} from './camp-sessions';
