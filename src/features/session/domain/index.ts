export { requiresPremium } from './start-rules';
