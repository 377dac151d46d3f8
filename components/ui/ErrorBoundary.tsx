import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorBoundaryProps {
  /** Leaves the broken screen. The children are then mounted afresh. */
  onReset?(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  reset = () => {
    this.props.onReset?.();
    this.setState({ failed: false });
  };

  render() {
    return this.state.failed ? <WayBack onPress={this.reset} /> : this.props.children;
  }
}

function WayBack({ onPress }: { onPress(): void }) {
  const { t } = useLocalizer();
  const styles = useStyles();
  useAnnouncement(t('common.crash.title'));
  return (
    <View role="alert" style={styles.page}>
      <EmptyState
        icon="alert"
        tone="amber"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
