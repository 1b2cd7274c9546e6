import { useAppNavigation } from '@core/routes';
import { Badge, Button, Card, Text } from '@shared/components';
import { Figure } from '@shared/figure';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PremiumStatus } from '../domain/premium-status';
import { usePremiumStatus } from '../hooks/use-premium-status';

const STATUS_TEXT = {
  active: { title: 'Premium', actionLabel: null },
  unconfirmed: { title: 'Confirm Premium', actionLabel: 'Check now' },
  inactive: { title: 'Free plan', actionLabel: 'Get Premium' },
};

function describeStatus(status: PremiumStatus): string {
  if (status.kind === 'inactive') return 'Unlock every workout, the generator and the camp.';
  if (status.kind === 'unconfirmed') return 'Go online once to check your subscription.';
  if (status.source === 'account') {
    return 'From your account. Manage it in the store where you subscribed.';
  }
  if (status.expiresAt === null) return 'Billed through your store.';
  const endDate = new Date(status.expiresAt).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return `Current period ends ${endDate}.`;
}

export function PremiumStatusCard(): ReactNode {
  const navigation = useAppNavigation();
  const status = usePremiumStatus();
  const { title, actionLabel } = STATUS_TEXT[status.kind];

  return (
    <Card className="flex-row items-center">
      <View className="flex-1 items-start gap-1">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="secondary" className="pb-2">
          {describeStatus(status)}
        </Text>
        {actionLabel ? (
          <Button label={actionLabel} size="small" onPress={() => navigation.navigate('Paywall')} />
        ) : (
          <Badge label="Active" icon={Check} color="phaseRest" />
        )}
      </View>
      <Figure
        pose={status.kind === 'active' ? 'rear_roundhouse' : 'guard'}
        size={104}
        backgroundColor="card"
      />
    </Card>
  );
}
