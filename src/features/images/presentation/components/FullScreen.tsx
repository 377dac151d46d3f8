import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarHeader } from '@/components/ui/BarHeader';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Overlay } from '@/components/ui/Overlay';
import { AppThemeProvider } from '@/src/infrastructure/theme/AppThemeProvider';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

interface FullScreenProps {
  title: string;
  onClose(): void;
  action?: ReactNode;
  children: ReactNode;
}

/** A dark layer over the whole app, for as long as it is mounted. */
export function FullScreen(props: FullScreenProps) {
  return (
    <AppThemeProvider scheme="dark">
      <Overlay placement="full" title={props.title} onClose={props.onClose}>
        <Page {...props} />
      </Overlay>
    </AppThemeProvider>
  );
}

function Page({ title, onClose, action, children }: FullScreenProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <StatusBar style="light" />
      <BarHeader title={title} leading="close" onBack={onClose} action={action} />
      <ErrorBoundary onReset={onClose}>{children}</ErrorBoundary>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
