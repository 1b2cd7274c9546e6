import { IconCircle } from '@shared/components';
import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import Hammer from 'lucide-react-native/icons/hammer';
import Medal from 'lucide-react-native/icons/medal';
import Mountain from 'lucide-react-native/icons/mountain';
import Repeat from 'lucide-react-native/icons/repeat';
import Shield from 'lucide-react-native/icons/shield';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

const BADGE_ICONS: Record<string, LucideIcon> = {
  anchor: Anchor,
  award: Award,
  bell: Bell,
  crown: Crown,
  flame: Flame,
  footprints: Footprints,
  gem: Gem,
  hammer: Hammer,
  medal: Medal,
  mountain: Mountain,
  repeat: Repeat,
  shield: Shield,
  sprout: Sprout,
  star: Star,
  sun: Sun,
  target: Target,
  timer: Timer,
  trophy: Trophy,
};

interface AchievementBadgeProps {
  badge: string;
  isUnlocked: boolean;
}

export function AchievementBadge({ badge, isUnlocked }: AchievementBadgeProps): ReactNode {
  return (
    <IconCircle
      icon={BADGE_ICONS[badge] ?? Award}
      size={56}
      color={isUnlocked ? 'onAccent' : 'textSecondary'}
      backgroundColor={isUnlocked ? 'phaseReady' : 'controlBackground'}
    />
  );
}
