import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { RADIUS } from '../constants/theme';

export function Avatar({ name, tone = 'primary', isFilled, size = 44 }) {
  const { colors } = useTheme();
  const backgroundColor = colors[isFilled ? tone : `${tone}Tint`];
  const color = isFilled ? 'onTone' : tone;
  const [initial] = Array.from(name.trim().toUpperCase());
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initial ? (
        <Text variant="section" color={color} maxFontSizeMultiplier={1.2}>
          {initial}
        </Text>
      ) : (
        <Icon name="person" color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
