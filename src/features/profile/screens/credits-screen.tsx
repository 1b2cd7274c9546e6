import { VOICE_CREDIT } from '@features/voices/domain';
import { Card, StackScreen, Text } from '@shared/components';
import type { ReactNode } from 'react';

const CREDITS = [
  {
    label: 'Trainer voices',
    text: `The trainers are synthetic voices with invented names. ${VOICE_CREDIT}`,
  },
  {
    label: 'Training content',
    text: 'Combinations, workouts, technique notes and finish adaptations are written by an AI model. No coach has reviewed them.',
  },
  {
    label: 'Finish studies',
    text: 'The facts of each finish come from the published report linked in its study. No fighter or promotion endorses Roundcall.',
  },
  {
    label: 'Type and icons',
    text: 'Barlow Condensed by Jeremy Tribby and Inter by Rasmus Andersson, under the SIL Open Font License. Icons by Lucide, under the ISC License.',
  },
];

export function CreditsScreen(): ReactNode {
  return (
    <StackScreen title="Credits">
      {CREDITS.map(({ label, text }) => (
        <Card key={label} className="gap-2">
          <Text variant="label" role="heading">
            {label}
          </Text>
          <Text>{text}</Text>
        </Card>
      ))}
    </StackScreen>
  );
}
