import { Button, Card, Screen, Text } from '@shared/components';
import { Figure } from '@shared/figure';
import { useAnnouncement } from '@shared/hooks';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PremiumBenefits } from './premium-benefits';

const TITLE = 'You have Premium';
const FIGURE_HEIGHT_RATIO = 0.26;

export function SubscribedView({ onContinue }: { onContinue: () => void }): ReactNode {
  const figureSize = useWindowDimensions().height * FIGURE_HEIGHT_RATIO;
  useAnnouncement(TITLE);

  return (
    <Screen gradientColor="phaseRest" footer={<Button label="Continue" onPress={onContinue} />}>
      <View className="grow items-center justify-center gap-1">
        <Figure pose="rear_uppercut" size={figureSize} />
        <Text variant="title" role="heading" className="pt-2 text-center">
          {TITLE}
        </Text>
        <Text color="textSecondary" className="text-center">
          Everything is unlocked. Gloves on.
        </Text>
      </View>
      <Card>
        <PremiumBenefits isUnlocked />
      </Card>
    </Screen>
  );
}
