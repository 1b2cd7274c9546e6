import { Button, Screen, Section, Text } from '@shared/components';
import { Figure } from '@shared/figure';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SafetyPoints } from '../components/safety-points';

/** The height that the text and button need. The figure takes the remainder. */
const TEXT_HEIGHT = 630;
const MIN_FIGURE_SIZE = 100;

export function WelcomeScreen({ onAccept }: { onAccept: () => void }): ReactNode {
  const figureSize = useWindowDimensions().height - TEXT_HEIGHT;

  return (
    <Screen gradientColor="accent" footer={<Button label="I understand" onPress={onAccept} />}>
      <View className="grow items-center justify-center">
        {figureSize >= MIN_FIGURE_SIZE && <Figure pose="rear_roundhouse" size={figureSize} />}
        <Text variant="title" role="heading" className="text-[56px] leading-[62px]">
          Roundcall
        </Text>
        <Text color="textSecondary" className="text-center">
          Gloves on. Phone down. Train by ear.
        </Text>
      </View>
      <Section label="Before you train">
        <SafetyPoints />
      </Section>
    </Screen>
  );
}
