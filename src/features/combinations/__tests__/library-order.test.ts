import type { Discipline } from '@core/training';
import { buildCombination } from '@tests/factories';

import { orderForLibrary } from '../domain';

function buildBundledCombination(discipline: Discipline, strikes: string[]) {
  return buildCombination({ source: 'bundled', discipline, strikes });
}

const boxingOneTwo = buildBundledCombination('boxing', ['jab', 'cross']);
const boxingDoubleJab = buildBundledCombination('boxing', ['jab', 'jab']);
const muayThaiOneTwo = buildBundledCombination('muay_thai', ['jab', 'cross']);
const muayThaiJabTeep = buildBundledCombination('muay_thai', ['jab', 'teep']);

it('lists the athlete’s combinations first', () => {
  const userCombination = buildCombination();

  expect(orderForLibrary([boxingOneTwo, userCombination])).toEqual([userCombination, boxingOneTwo]);
});

it('interleaves the disciplines', () => {
  expect(orderForLibrary([boxingOneTwo, boxingDoubleJab, muayThaiJabTeep])).toEqual([
    boxingOneTwo,
    muayThaiJabTeep,
    boxingDoubleJab,
  ]);
});

it('lists a repeated sequence last', () => {
  expect(orderForLibrary([boxingOneTwo, muayThaiOneTwo, muayThaiJabTeep])).toEqual([
    boxingOneTwo,
    muayThaiJabTeep,
    muayThaiOneTwo,
  ]);
});
