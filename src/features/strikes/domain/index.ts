export { getStrike, getTechniqueNote, type Strike, type StrikeCode, STRIKES } from './strike';
