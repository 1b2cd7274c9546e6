import type { ScreenProps } from '@core/routes';
import { IconButton, Screen, Text } from '@shared/components';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

// SCAFFOLD
export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  return (
    <Screen header={<IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />}>
      <Text variant="title" role="heading">
        Roundcall Premium
      </Text>
    </Screen>
  );
}
