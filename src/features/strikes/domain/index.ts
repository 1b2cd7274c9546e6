export { getSignatureStrike } from './signature-strike';
export { getStrike, getTechniqueNote, type Strike, type StrikeCode, STRIKES } from './strike';
export { formatStrikeDetails } from './strike-details';
