import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { CARD_SHADOW, RADIUS, SPACING } from '../constants/theme';

/** A white card, or a tinted one with `tone`. With `onPress` the whole card is a button. */
export function Card({ title, subtitle, tone, onPress, style, children, ...props }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.surface;
  const borderColor = tone ? backgroundColor : colors.border;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, { backgroundColor, borderColor }, style]}
      {...props}
    >
      {title ? (
        <View>
          <Text variant="section" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
  },
});
