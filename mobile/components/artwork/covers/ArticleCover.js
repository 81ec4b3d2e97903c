import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BACKDROPS } from './backdrops';
import { MOTIFS } from './motifs';
import { BRAND_COLORS } from '../../../constants/colors';
import { useTheme } from '../../ThemeProvider';

// Each cover is a motif, a backdrop and a tone.
const COVERS_BY_TOPIC = {
  justDiagnosed: [
    ['lighthouse', 'sea', 'primary'],
    ['house', 'hills', 'carbs'],
    ['kit', 'table', 'insulin'],
    ['sailboat', 'sea', 'exercise'],
  ],
  lowsAndHighs: [
    ['juice', 'rainbow', 'low'],
    ['mug', 'table', 'ketones'],
    ['meter', 'hills', 'carbs'],
    ['kit', 'sea', 'low'],
  ],
  food: [
    ['bowl', 'table', 'carbs'],
    ['scale', 'rainbow', 'inRange'],
    ['bowl', 'hills', 'primary'],
    ['scale', 'table', 'ketones'],
  ],
  numbers: [
    ['chart', 'table', 'insulin'],
    ['meter', 'rainbow', 'primary'],
    ['chart', 'sea', 'exercise'],
    ['meter', 'table', 'inRange'],
  ],
  exercise: [
    ['ball', 'hills', 'inRange'],
    ['kite', 'sea', 'exercise'],
    ['ball', 'rainbow', 'insulin'],
    ['kite', 'hills', 'carbs'],
  ],
  everyday: [
    ['backpack', 'rainbow', 'exercise'],
    ['suitcase', 'sea', 'primary'],
    ['house', 'table', 'inRange'],
    ['backpack', 'hills', 'ketones'],
  ],
  feelings: [
    ['umbrella', 'hills', 'insulin'],
    ['heart', 'rainbow', 'ketones'],
    ['sailboat', 'sea', 'insulin'],
    ['heart', 'hills', 'primary'],
  ],
};

function Drawing({ paths, palette }) {
  return paths.map(({ fill, stroke, ...pathProps }) => (
    <Path
      key={pathProps.d}
      fill={palette[fill] ?? 'none'}
      stroke={palette[stroke]}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  ));
}

/** Fills the size that `style` gives it, cropping around the motif. */
export function ArticleCover({ article: { topic, coverIndex }, style }) {
  const { colors } = useTheme();
  const [motifName, backdropName, tone] = COVERS_BY_TOPIC[topic][coverIndex];
  const palette = {
    tone: colors[tone],
    paper: colors.onHeader,
    sand: BRAND_COLORS.island,
    water: BRAND_COLORS.drop,
  };
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 180"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={320} height={180} fill={palette.tone} opacity={0.1} />
        <Drawing paths={BACKDROPS[backdropName]} palette={palette} />
        <G transform="translate(100 30)">
          <Drawing paths={MOTIFS[motifName]} palette={palette} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
