export { awardAchievements } from './award-achievements';
export { AchievementGrid } from './components/achievement-grid';
export { SessionAchievements } from './components/session-achievements';
