export { getFinishingStrike } from './finishing-strike';
export { getSignatureStrike } from './signature-strike';
export {
  getStrike,
  getTechniqueNote,
  listDisciplineStrikes,
  SIDE_NAMES_BY_STANCE,
  type Strike,
  type StrikeCode,
  STRIKES,
} from './strike';
export { formatStrikeDetails, getJapaneseName } from './strike-details';
