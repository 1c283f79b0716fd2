// Pull to refresh for a ScrollView or a FlatList.
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Returns a `refreshControl` that spins until `reload` settles. */
export function useRefreshControl(
  reload: () => Promise<unknown>
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshContent = (): void => {
    setIsRefreshing(true);
    void reload().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />
  );
}
