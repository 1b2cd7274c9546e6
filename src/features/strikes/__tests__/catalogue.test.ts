import { type Discipline, DISCIPLINES, MOVEMENTS } from '@core/training';
import { getPose, POSE_NAMES } from '@shared/figure/pose';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod/v3';

import { listDisciplineStrikes, type Strike, STRIKES } from '../domain';

const strikeSchema = z
  .object({
    code: z.string().regex(/^[a-z_]+$/),
    label: z.string().min(1),
    side: z.enum(['lead', 'rear', 'none']),
    movement: z.enum(MOVEMENTS),
    target: z.enum(['head', 'body', 'leg', 'none']),
    disciplines: z.array(z.enum(DISCIPLINES)).min(1),
    aliases: z.array(z.string().min(1)).min(1),
    clipId: z.string().min(1),
    pose: z.string().refine((pose) => POSE_NAMES.some((poseName) => poseName === pose)),
    techniqueNote: z.array(z.string().min(1)).length(2),
    japaneseName: z.string().min(1).optional(),
    number: z.number().optional(),
  })
  .strict();

function listCodes(predicate: (strike: Strike) => unknown) {
  return STRIKES.filter(predicate).map(({ code }) => code);
}

it('has at least 55 strikes', () => {
  expect(STRIKES.length).toBeGreaterThanOrEqual(55);
});

it('gives every strike valid fields', () => {
  expect(z.array(strikeSchema).safeParse(STRIKES).error?.issues).toBeUndefined();
});

it.each(['code', 'label', 'clipId', 'pose'])('gives every strike its own %s', (field) => {
  expect(uniqBy(STRIKES, field)).toHaveLength(STRIKES.length);
});

it.each([
  ['basic punches', ['jab', 'cross', 'lead_hook']],
  ['body shots', ['body_jab', 'body_cross', 'lead_body_hook']],
  ['kicks at each height', ['low_kick', 'teep', 'rear_roundhouse', 'rear_high_kick']],
  ['knees and elbows', ['rear_knee', 'lead_elbow']],
  ['defenses', ['slip', 'roll', 'check', 'parry']],
  ['footwork', ['step_in', 'step_back', 'side_step', 'pivot']],
  ['karate techniques', ['reverse_punch', 'knife_hand', 'rising_block']],
])('includes %s', (_group, expectedCodes) => {
  expect(STRIKES.map(({ code }) => code)).toEqual(expect.arrayContaining(expectedCodes));
});

it.each<[Discipline, string[]]>([
  ['boxing', ['punch', 'defense']],
  ['karate', ['punch', 'kick', 'defense']],
  ['kickboxing', ['punch', 'kick', 'knee', 'defense']],
  ['muay_thai', ['punch', 'kick', 'knee', 'elbow', 'defense']],
])('allows in %s only the movements %j', (discipline, expectedMovements) => {
  const movements = uniq(listDisciplineStrikes(discipline).map(({ movement }) => movement));

  expect(movements).toEqual(expectedMovements);
});

it('numbers the six basic punches', () => {
  const numberedStrikes = STRIKES.filter(({ number }) => number);

  expect(numberedStrikes.map(({ number, code }) => `${number} ${code}`)).toEqual([
    '1 jab',
    '2 cross',
    '3 lead_hook',
    '4 rear_hook',
    '5 lead_uppercut',
    '6 rear_uppercut',
  ]);
});

it('has a Japanese name for every karate attack and karate-only defense', () => {
  const codes = listCodes(
    ({ disciplines, movement, japaneseName }) =>
      disciplines.includes('karate') &&
      (movement !== 'defense' || disciplines.length === 1) &&
      !japaneseName,
  );

  expect(codes).toEqual([]);
});

it('writes no fixed side in a technique note', () => {
  expect(
    listCodes(({ techniqueNote }) => /\b(left|right)\b/i.test(techniqueNote.join(' '))),
  ).toEqual([]);
});

it('highlights the limb that throws each attack', () => {
  const codes = listCodes(({ movement, side, pose }) => {
    const limb = movement === 'punch' || movement === 'elbow' ? 'Arm' : 'Leg';
    return movement !== 'defense' && getPose(pose).activeParts.join() !== `${side}${limb}`;
  });

  expect(codes).toEqual([]);
});

it('draws an arrow for hooks, uppercuts, spins and footwork', () => {
  const codes = listCodes(
    ({ code, pose }) => /hook|uppercut|spinning|step|pivot/.test(code) && !getPose(pose).arrow,
  );

  expect(codes).toEqual([]);
});
