// Pull to refresh for a ScrollView or a FlatList.
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Returns a `refreshControl` that spins until `refetch` settles. */
export function useRefreshControl(
  refetch: () => Promise<unknown>
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshContent = (): void => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />
  );
}
