import type { ReactNode } from 'react';

import { Text } from './text';

const MAX_FULL_SIZE_LENGTH = 26;

/** A long title is set smaller, so that a 40-character name does not fill a small screen. */
export function ScreenTitle({ title }: { title: string }): ReactNode {
  const sizeClass = title.length > MAX_FULL_SIZE_LENGTH ? 'text-[32px] leading-[36px]' : '';

  return (
    <Text variant="title" role="heading" className={sizeClass}>
      {title}
    </Text>
  );
}
