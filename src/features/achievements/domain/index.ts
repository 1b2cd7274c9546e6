export { ACHIEVEMENTS, listEarnedAchievements } from './achievement';
