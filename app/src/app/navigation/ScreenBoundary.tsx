import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Screen, ScreenSkeleton } from '../../shared/components';
import { CrashNotice } from '../CrashNotice';

const skeleton = (
  <Screen scroll={false}>
    <ScreenSkeleton />
  </Screen>
);

/** Gives every screen its loading and its error state. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary FallbackComponent={CrashNotice} onReset={reset}>
      <Suspense fallback={skeleton}>{children}</Suspense>
    </ErrorBoundary>
  );
}
