// The scrolling area of the Departures tab's station lists, with pull to refresh.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { useRefreshControl } from '../common';

interface StationScrollViewProps {
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

export function StationScrollView({
  onRefresh,
  children,
}: StationScrollViewProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.md },
});
