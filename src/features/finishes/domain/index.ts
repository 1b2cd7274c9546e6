export { findFinish, FINISH_ADAPTATIONS, FINISHES } from './bundled-finishes';
export { type Finish, FINISH_DISCIPLINES, formatFinishMetadata } from './finish';
export { listFinishes } from './finish-list';
