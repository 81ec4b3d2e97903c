import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
        />
      }
    />
  );
}
