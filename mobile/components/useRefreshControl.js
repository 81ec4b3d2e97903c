import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from './ThemeProvider';
import { useToast } from './toast';

/** Returns a pull-to-refresh control that spins until `onRefresh()` settles. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.resolve(onRefresh()).catch(showError);
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
