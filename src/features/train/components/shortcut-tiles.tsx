import { useAppNavigation } from '@core/routes';
import { PremiumLock, usePremiumGate } from '@features/subscription';
import { useWorkouts } from '@features/workouts';
import { Icon, PressableCard, Text } from '@shared/components';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ShortcutTileProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  routeName: 'Generator' | 'MyWorkouts';
  requiresPremium: boolean;
}

function ShortcutTile({
  icon,
  title,
  subtitle,
  routeName,
  requiresPremium,
}: ShortcutTileProps): ReactNode {
  const navigation = useAppNavigation();
  const { runIfPremium } = usePremiumGate();
  const openRoute = (): void => navigation.navigate(routeName);

  return (
    <PressableCard
      className="flex-1 gap-1 pr-2"
      onPress={requiresPremium ? () => runIfPremium(openRoute) : openRoute}
    >
      <Icon icon={icon} size={22} color="accent" />
      <Text variant="heading" className="max-[359px]:text-[21px]">
        {title}
      </Text>
      <Text variant="secondary">{subtitle}</Text>
      <View className="absolute right-4 top-4">{requiresPremium && <PremiumLock />}</View>
    </PressableCard>
  );
}

export function ShortcutTiles(): ReactNode {
  const savedCount = useWorkouts('saved').data?.length ?? 0;

  return (
    <View className="flex-row gap-3">
      <ShortcutTile
        icon={Shuffle}
        title="Generate"
        subtitle="Fresh rounds"
        routeName="Generator"
        requiresPremium
      />
      <ShortcutTile
        icon={Bookmark}
        title="My Workouts"
        subtitle={savedCount > 0 ? `${savedCount} saved` : 'Build your own'}
        routeName="MyWorkouts"
        // Saved workouts stay visible and deletable after Premium ends.
        requiresPremium={savedCount === 0}
      />
    </View>
  );
}
