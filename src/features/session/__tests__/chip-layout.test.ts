import { STRIKES } from '@features/strikes/domain';
import fc from 'fast-check';
import range from 'lodash/range';

import { fitChips } from '../domain/chip-layout';

/** The chips' share of a 320 × 568 screen. */
const SMALLEST_AREA = { width: 288, height: 116 };

it('uses the full font size when there is room', () => {
  const labels = ['Jab', 'Cross', 'Lead hook', 'Rear roundhouse'];

  expect(fitChips(labels, { width: 358, height: 280 })).toMatchObject({
    fontSize: 30,
    rows: [[0, 1, 2], [3]],
  });
});

it('fits every combination, in order, on the smallest screen', () => {
  const labelArbitrary = fc.constantFrom(...STRIKES.map((strike) => strike.label));

  fc.assert(
    fc.property(fc.array(labelArbitrary, { minLength: 2, maxLength: 8 }), (labels) => {
      const { totalHeight, rows } = fitChips(labels, SMALLEST_AREA);

      expect(totalHeight).toBeLessThanOrEqual(SMALLEST_AREA.height);
      expect(rows.flat()).toEqual(range(labels.length));
    }),
  );
});
