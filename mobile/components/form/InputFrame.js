import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { Row } from '../Layout';
import { useTheme } from '../ThemeProvider';

/** The outlined box of a text or date field. `borderColor` is a key of the theme's colours. */
export function InputFrame({ borderColor = 'inputBorder', hasError, style, ...props }) {
  const { colors } = useTheme();
  const appearance = {
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.danger : colors[borderColor],
  };
  return <Row style={[styles.frame, appearance, style]} {...props} />;
}

const styles = StyleSheet.create({
  frame: { minHeight: 52, paddingHorizontal: 14, borderRadius: RADIUS.control, borderWidth: 1.5 },
});
