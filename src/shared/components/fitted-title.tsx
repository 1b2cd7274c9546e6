import type { ColorToken } from '@core/theme';
import clamp from 'lodash/clamp';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_DISPLAY_FONT_SCALE, Text } from './text';

const MIN_FONT_SIZE = 18;
const LINE_HEIGHT_EM = 1.09;
/** The mean width of a capital in a wide word of the display font, relative to its size. */
const CHARACTER_WIDTH_EM = 0.52;
const TARGET_LINE_COUNT = 3;

function getFittedFontSize(title: string, width: number): number {
  const wordLengths = title.split(' ').map((word) => word.length);
  const lineLength = Math.max(...wordLengths, title.length / TARGET_LINE_COUNT);
  return Math.floor(width / (lineLength * CHARACTER_WIDTH_EM));
}

interface FittedTitleProps {
  title: string;
  maxFontSize: number;
  color?: ColorToken;
  className?: string;
}

/** A heading that shrinks instead of breaking a word. Its width must not depend on its text. */
export function FittedTitle({ title, maxFontSize, ...textProps }: FittedTitleProps): ReactNode {
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DISPLAY_FONT_SCALE);
  const fittedFontSize = width > 0 ? getFittedFontSize(title, width / fontScale) : maxFontSize;
  const fontSize = clamp(fittedFontSize, MIN_FONT_SIZE, maxFontSize);

  return (
    <Text
      variant="title"
      role="heading"
      style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM) }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      {...textProps}
    >
      {title}
    </Text>
  );
}
