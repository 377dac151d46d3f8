import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';

interface ScreenLayout {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

/** A screen that throws shows a way back, and leaves the others working. */
export const guardScreen = ({ navigation, children }: ScreenLayout) => (
  <ErrorBoundary onReset={() => navigation.canGoBack() && navigation.goBack()}>{children}</ErrorBoundary>
);
