import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { badge: 12, control: 16, card: 20, sheet: 28, full: 999 };
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const CARD_SHADOW = '0 4px 14px rgba(18, 38, 46, 0.05)';
export const FLOATING_SHADOW = '0 6px 18px rgba(10, 63, 74, 0.3)';

const INTER_BY_WEIGHT = { 500: 'Inter_500Medium', 700: 'Inter_700Bold', 800: 'Inter_800ExtraBold' };

const TEXT_VARIANTS = {
  display: { fontSize: 52, lineHeight: 60, weight: 800 },
  title: { fontSize: 24, lineHeight: 30, weight: 800 },
  header: { fontSize: 20, lineHeight: 26, weight: 800 },
  section: { fontSize: 16, lineHeight: 22, weight: 800 },
  bodyStrong: { fontSize: 15, lineHeight: 21, weight: 700 },
  body: { fontSize: 15, lineHeight: 22, weight: 500 },
  label: { fontSize: 13, lineHeight: 18, weight: 700 },
  caption: { fontSize: 13, lineHeight: 18, weight: 500 },
  small: { fontSize: 11, lineHeight: 15, weight: 700 },
};

function createTextStyle({ weight, ...size }, language) {
  // Inter has no Chinese glyphs, and a fallback font would lose the weight.
  const font =
    language === 'zh-CN' ? { fontWeight: String(weight) } : { fontFamily: INTER_BY_WEIGHT[weight] };
  return { ...size, ...font };
}

export function createTheme({ isDark, language }) {
  const typography = Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([name, spec]) => [name, createTextStyle(spec, language)]),
  );
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS, typography };
}
