import type { PropsWithChildren, ReactNode } from 'react';

// SCAFFOLD
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  return children;
}
