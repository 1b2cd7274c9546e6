export { DisciplineFigure } from './components/discipline-figure';
export { StrikeChip, StrikeChips } from './components/strike-chips';
export { AnimatedStrikeFigure, StrikeFigure, StrikeThumbnail } from './components/strike-figure';
export { StrikeSheet } from './components/strike-sheet';
export { TechniqueNote } from './components/technique-note';
