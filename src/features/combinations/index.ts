export { listCombinations, upsertCombinations } from './combination-repository';
export { CombinationPickerSheet } from './components/combination-picker-sheet';
export { FinishBadge } from './components/finish-badge';
export { FinishStudyLink } from './components/finish-study-link';
export { useCombinations } from './hooks/use-combinations';
export { CombinationBuilderScreen } from './screens/combination-builder-screen';
export { CombinationDetailScreen } from './screens/combination-detail-screen';
export { LibraryScreen } from './screens/library-screen';
