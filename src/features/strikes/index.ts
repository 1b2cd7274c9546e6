export { StrikeChip, StrikeChips } from './components/strike-chips';
export { StrikeFigure, StrikeThumbnail } from './components/strike-figure';
