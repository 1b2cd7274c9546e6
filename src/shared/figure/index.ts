export { AnimatedFigure, type AnimatedFigureProps } from './animated-figure';
export { Figure } from './figure';
export type { FigureProps } from './figure-canvas';
export type { PoseName } from './pose';
