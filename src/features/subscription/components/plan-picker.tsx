import { formatBillingInterval, type Plan } from '@core/billing';
import { Card, PressableCard, RadioMark, Text } from '@shared/components';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPlanCaption, getPlanName, getSavingsPercent } from '../domain/plan-display';

const PLAN_CARD_CLASS = 'min-h-[72px] flex-row items-center border-2 py-2';

export function PlanPickerSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading plans" className="gap-2">
      {range(2).map((planIndex) => (
        <Card key={planIndex} className={PLAN_CARD_CLASS}>
          <View className="h-6 w-6 rounded-full bg-control-background" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-2/5 rounded-full bg-control-background" />
            <View className="h-3 w-3/5 rounded-full bg-control-background" />
          </View>
          <View className="h-6 w-16 rounded-full bg-control-background" />
        </Card>
      ))}
    </View>
  );
}

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan | undefined;
  disabled: boolean;
  onSelect: (planId: string) => void;
}

export function PlanPicker({
  plans,
  selectedPlan,
  disabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plans" className="gap-2">
      {plans.map((plan) => {
        const isSelected = plan === selectedPlan;
        const savingsPercent = getSavingsPercent(plan, plans);

        return (
          <PressableCard
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            className={`${PLAN_CARD_CLASS} ${isSelected ? 'border-accent' : ''}`}
            onPress={() => onSelect(plan.id)}
          >
            <RadioMark isSelected={isSelected} />
            <View className="flex-1">
              <Text variant="heading">{getPlanName(plan.period)}</Text>
              <Text variant="secondary">{getPlanCaption(plan)}</Text>
            </View>
            <View className="max-w-[50%] items-end">
              <Text variant="heading" className="normal-case">
                {plan.price}
              </Text>
              <Text variant="secondary">per {formatBillingInterval(plan.period)}</Text>
            </View>
            {savingsPercent > 0 && (
              <View className="absolute -top-3 right-4 rounded-full bg-accent px-2.5 py-0.5">
                <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.2}>
                  Save {savingsPercent}%
                </Text>
              </View>
            )}
          </PressableCard>
        );
      })}
    </View>
  );
}
