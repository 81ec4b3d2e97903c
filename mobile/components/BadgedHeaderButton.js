import { StyleSheet, View } from 'react-native';

import { HeaderButton } from './Header';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { RADIUS } from '../constants/theme';

/** A HeaderButton with `badgeText` at its corner. Screen readers get only `label`. */
export function BadgedHeaderButton({ badgeText, ...buttonProps }) {
  const { colors } = useTheme();
  return (
    <View>
      <HeaderButton {...buttonProps} />
      {badgeText ? (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.danger }]}>
          <Text variant="small" color="onTone" align="center" maxFontSizeMultiplier={1.2}>
            {badgeText}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
    pointerEvents: 'none',
  },
});
