export { Figure, type FigureProps } from './figure';
export type { PoseName } from './pose';
