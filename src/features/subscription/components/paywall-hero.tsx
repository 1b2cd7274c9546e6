import { Text } from '@shared/components';
import { AnimatedFigure, type PoseName } from '@shared/figure';
import { type ReactNode, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const OPENING_POSES: PoseName[] = ['guard', 'jab', 'cross', 'lead_hook'];
const FINAL_POSE: PoseName = 'rear_roundhouse';
const POSE_INTERVAL_MS = 450;
const HEADING_CLASS = 'text-[40px] leading-[44px]';
/** The width of the heading at the default text size, with the screen margins. */
const HEADING_WIDTH = 216;
const MIN_FIGURE_SIZE = 72;
const MAX_FIGURE_SIZE = 200;

/** Steps through one combination and stays on its last strike. */
function useCombinationPose(): PoseName {
  const [poseIndex, setPoseIndex] = useState(useReducedMotion() ? OPENING_POSES.length : 0);

  useEffect(() => {
    if (poseIndex === OPENING_POSES.length) return;
    const timeoutId = setTimeout(() => setPoseIndex(poseIndex + 1), POSE_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [poseIndex]);

  return OPENING_POSES[poseIndex] ?? FINAL_POSE;
}

export function PaywallHero(): ReactNode {
  const pose = useCombinationPose();
  const { width, fontScale } = useWindowDimensions();
  const figureSize = Math.min(width - HEADING_WIDTH * fontScale, MAX_FIGURE_SIZE);

  return (
    <View className="grow flex-row items-center">
      <View className="flex-1 gap-2">
        <Text variant="title" role="heading" className={HEADING_CLASS}>
          Roundcall{' '}
          <Text variant="title" color="accent" className={HEADING_CLASS}>
            Premium
          </Text>
        </Text>
        <Text color="textSecondary">A coach in your corner for every round.</Text>
      </View>
      {figureSize >= MIN_FIGURE_SIZE && <AnimatedFigure pose={pose} size={figureSize} />}
    </View>
  );
}
