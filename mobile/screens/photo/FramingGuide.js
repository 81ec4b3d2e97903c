import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { RADIUS, SPACING } from '../../constants/theme';

const LABEL_CORNERS_PATH =
  'M10 16V8q0-6 6-6h8M76 2h8q6 0 6 6v8M90 84v8q0 6-6 6h-8M24 98h-8q-6 0-6-6v-8';

/** Outlines where the plate or the label belongs in the viewfinder. */
export function FramingGuide({ mode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stroke = { fill: 'none', stroke: colors.onHeader, strokeWidth: 1, strokeLinecap: 'round' };
  return (
    <Column fill gap="md" style={styles.guide}>
      <Column fill aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          {mode === 'meal' ? (
            <Circle cx={50} cy={50} r={48} strokeDasharray="3 3.283" {...stroke} />
          ) : (
            <Path d={LABEL_CORNERS_PATH} {...stroke} />
          )}
        </Svg>
      </Column>
      <View style={[styles.hint, { backgroundColor: colors.header }]}>
        <Text variant="label" color="onHeader" align="center">
          {t(`photo.capture.hints.${mode}`)}
        </Text>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The top padding balances the hint, which keeps the outline at the centre of the picture.
  guide: { padding: SPACING.lg, paddingTop: 62 },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
