import type { ReactElement, ReactNode } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';

/** What surrounds every page. */
export function PageFrame({ children }: { children: ReactNode }): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}
