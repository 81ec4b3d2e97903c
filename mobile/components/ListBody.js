import { FlatList } from 'react-native';

import { useScreenContentStyle } from './Screen';
import { useRefreshControl } from './useRefreshControl';

/** A Screen's virtualised body. It takes FlatList's props. */
export function ListBody({ onRefresh, contentContainerStyle, ...props }) {
  return (
    <FlatList
      contentContainerStyle={[useScreenContentStyle(), contentContainerStyle]}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
