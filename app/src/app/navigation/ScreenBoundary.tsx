import { useNavigation } from '@react-navigation/native';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScreenFocusContext } from '../../services/workspace';
import { Screen, ScreenSkeleton } from '../../shared/components';
import { CrashNotice } from '../CrashNotice';

const skeleton = (
  <Screen scroll={false}>
    <ScreenSkeleton />
  </Screen>
);

/** Gives every screen its loading and its error state, and lets it rest while it is covered. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ScreenFocusContext value={navigation}>
      <ErrorBoundary FallbackComponent={CrashNotice} onReset={reset}>
        <Suspense fallback={skeleton}>{children}</Suspense>
      </ErrorBoundary>
    </ScreenFocusContext>
  );
}
