import { type ReactNode, useEffect, useRef } from 'react';
import Animated, {
  type DerivedValue,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { FigureCanvas, type FigureProps } from './figure-canvas';
import type { FigureLayer } from './figure-layers';
import { type FigurePaths, getFigurePaths } from './figure-paths';
import { getPose } from './pose';
import { getTransitionPose } from './pose-transition';

/** With Reduce Motion on, Reanimated skips to the end of the transition. */
const TRANSITION_TIMING = {
  duration: 240,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.System,
};

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedLayerProps extends FigureLayer {
  paths: DerivedValue<FigurePaths>;
}

function AnimatedLayer({ paths, shape, paint }: AnimatedLayerProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[shape] }));

  return <AnimatedPath animatedProps={animatedProps} {...paint} />;
}

export interface AnimatedFigureProps extends FigureProps {
  /** A change replays the motion even if `pose` is the same. */
  animationKey?: string | number | null;
}

/** Moves between poses on the UI thread, with one React render per pose. */
export function AnimatedFigure({ animationKey, ...props }: AnimatedFigureProps): ReactNode {
  const pose = getPose(props.pose);
  const previousTargetRef = useRef({ pose, animationKey });
  const transition = useSharedValue({ start: pose, end: pose });
  const progress = useSharedValue(1);

  useEffect(() => {
    const previousTarget = previousTargetRef.current;
    if (previousTarget.pose === pose && previousTarget.animationKey === animationKey) return;
    previousTargetRef.current = { pose, animationKey };
    transition.set({ start: previousTarget.pose, end: pose });
    progress.set(0);
    progress.set(withTiming(1, TRANSITION_TIMING));
  }, [pose, animationKey, transition, progress]);

  const paths = useDerivedValue(() => {
    const { start, end } = transition.get();
    return getFigurePaths(getTransitionPose(start, end, progress.get()));
  });

  return (
    <FigureCanvas
      {...props}
      renderLayer={(layer, layerIndex) => (
        <AnimatedLayer key={layerIndex} paths={paths} {...layer} />
      )}
    />
  );
}
