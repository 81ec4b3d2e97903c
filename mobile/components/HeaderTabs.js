import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';

/** Pill segments inside a Header, for `options` of `{ value, label }`. */
export function HeaderTabs({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Row role="tablist" align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.onHeader : colors.headerControl;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { backgroundColor }]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'header' : 'onHeader'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
