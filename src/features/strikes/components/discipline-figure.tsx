import type { Discipline } from '@core/training';
import type { ReactNode } from 'react';

import type { StrikeCode } from '../domain';
import { StrikeFigure, type StrikeFigureProps } from './strike-figure';

const STRIKE_CODES_BY_DISCIPLINE: Record<Discipline, StrikeCode> = {
  boxing: 'cross',
  muay_thai: 'rear_knee',
  kickboxing: 'rear_roundhouse',
  karate: 'side_kick',
};

interface DisciplineFigureProps extends Omit<StrikeFigureProps, 'strikeCode'> {
  discipline: Discipline;
}

export function DisciplineFigure({ discipline, ...figureProps }: DisciplineFigureProps): ReactNode {
  return <StrikeFigure strikeCode={STRIKE_CODES_BY_DISCIPLINE[discipline]} {...figureProps} />;
}
