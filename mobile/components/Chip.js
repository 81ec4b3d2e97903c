import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/theme';

export function Chip({ label, icon, isSelected, ...props }) {
  const { colors } = useTheme();
  const color = isSelected ? 'onTone' : 'textMuted';
  const appearance = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable aria-label={label} style={styles.touchTarget} {...props}>
      <Row gap="xs" justify="center" style={[styles.chip, appearance]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: { minHeight: 38, paddingHorizontal: 14, borderRadius: RADIUS.full, borderWidth: 1 },
  label: { flexShrink: 1 },
});
