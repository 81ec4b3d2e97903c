import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { BRAND_COLORS } from '../../constants/colors';
import { Icon } from '../Icon';
import { useTheme } from '../ThemeProvider';

/** The artwork of empty and error states: the subject's icon above Isletta's island. */
export function IslandScene({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={180} height={140} viewBox="0 0 180 140">
        <Circle cx={90} cy={62} r={58} fill={colors[`${tone}Tint`]} />
        <Circle cx={142} cy={26} r={10} fill={BRAND_COLORS.island} />
        <Path
          d="M14 46q5-6 10 0q5-6 10 0M30 28q4-5 8 0q4-5 8 0"
          stroke={colors[tone]}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Path d="M34 121c14-18 33-27 56-27s42 9 56 27Z" fill={BRAND_COLORS.island} />
        <Path
          d="M18 122q9-6 18 0t18 0 18 0 18 0 18 0 18 0 18 0 18 0M54 134q9-6 18 0t18 0 18 0 18 0"
          stroke={BRAND_COLORS.drop}
          strokeWidth={4.5}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={50} color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 28, left: 0, right: 0, alignItems: 'center' },
});
