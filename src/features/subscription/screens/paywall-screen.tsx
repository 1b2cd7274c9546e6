import type { ScreenProps } from '@core/routes';
import { LegalLinks } from '@features/account';
import { Button, IconButton, Screen, Text, useShowToast } from '@shared/components';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { PURCHASED_NOTICE } from '../billing-notices';
import { PaywallFooter } from '../components/paywall-footer';
import { PaywallHero } from '../components/paywall-hero';
import { PlanPicker, PlanPickerSkeleton } from '../components/plan-picker';
import { PremiumBenefits } from '../components/premium-benefits';
import { SubscribedView } from '../components/subscribed-view';
import { usePlans } from '../hooks/use-plans';
import { useIsPremium } from '../hooks/use-premium-status';
import { usePurchase, useRefreshEntitlements, useRestore } from '../hooks/use-store-mutations';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const showToast = useShowToast();
  const isPremium = useIsPremium();
  const plansQuery = usePlans();
  const purchase = usePurchase();
  const restore = useRestore();
  const refreshEntitlements = useRefreshEntitlements();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();

  // A subscriber whose cache ran out is unlocked here, instead of being asked to pay again.
  useEffect(() => refreshEntitlements(), [refreshEntitlements]);

  if (isPremium) return <SubscribedView onContinue={() => navigation.goBack()} />;

  const plans = plansQuery.data;
  const selectedPlan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];

  function purchasePlan(planId: string): void {
    restore.reset();
    purchase.mutate(planId, {
      onSuccess: (outcome) => {
        if (outcome !== 'purchased') return;
        navigation.goBack();
        showToast(PURCHASED_NOTICE);
      },
    });
  }

  function restorePurchases(): void {
    purchase.reset();
    restore.mutate();
  }

  function retryStore(): void {
    restore.reset();
    refreshEntitlements();
    void plansQuery.refetch();
  }

  const header = (
    <View className="flex-row items-center justify-between pb-1">
      <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
      <Button
        label="Restore"
        variant="secondary"
        size="small"
        isBusy={restore.isPending}
        disabled={purchase.isPending}
        onPress={restorePurchases}
      />
    </View>
  );

  const footer = (
    <PaywallFooter
      selectedPlan={selectedPlan}
      isStoreUnreachable={plansQuery.isError}
      purchase={purchase}
      restore={restore}
      onSubscribe={purchasePlan}
      onRetry={retryStore}
    />
  );

  return (
    <Screen gradientColor="accent" header={header} footer={footer}>
      <PaywallHero />
      <PremiumBenefits />
      <View className="pt-3">
        {plansQuery.isPending && <PlanPickerSkeleton />}
        {plans && (
          <PlanPicker
            plans={plans}
            selectedPlan={selectedPlan}
            disabled={purchase.isPending}
            onSelect={setSelectedPlanId}
          />
        )}
      </View>
      <View className="-mb-4">
        <Text variant="secondary" className="text-center">
          Browsing and one Starter Workout stay free.
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}
