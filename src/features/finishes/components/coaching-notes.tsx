import { Text } from '@shared/components';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Finish } from '../domain';

function NoteSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function CoachingNotes({ finish }: { finish: Finish }): ReactNode {
  return (
    <View className="gap-6 py-3">
      <NoteSection title="Why it works">
        <Text>{finish.whyItWorks}</Text>
      </NoteSection>
      <NoteSection title="What we changed">
        <Text>{finish.whatChanged}</Text>
      </NoteSection>
      <NoteSection title="How to drill it">
        {finish.drillSteps.map((step, stepIndex) => (
          <View key={step} accessible className="flex-row items-center gap-3 py-0.5">
            <View className="min-h-10 min-w-10 items-center justify-center rounded-full bg-control-background">
              <Text variant="heading" color="accent">
                {stepIndex + 1}
              </Text>
            </View>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </NoteSection>
    </View>
  );
}
