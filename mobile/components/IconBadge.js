import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';
import { RADIUS } from '../constants/theme';

export function IconBadge({ icon, tone = 'primary', isFilled, size = 38 }) {
  const { colors } = useTheme();
  const backgroundColor = colors[isFilled ? tone : `${tone}Tint`];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={isFilled ? 'onTone' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge },
});
