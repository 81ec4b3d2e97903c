import Svg, { Path } from 'react-native-svg';

import { BRAND_COLORS } from '../../constants/colors';

/** A drop above a small island. assets/logo.svg has the same paths, for the icon and the splash. */
export function Logo({ size = 72 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Path
        d="M48 6C41 17 30 27 30 39a18 18 0 0 0 36 0C66 27 55 17 48 6Z"
        fill={BRAND_COLORS.drop}
      />
      <Path
        d="M38 39a10 10 0 0 0 8 10"
        stroke={BRAND_COLORS.highlight}
        strokeWidth={3.5}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M18 79c8-10 18-15 30-15s22 5 30 15Z" fill={BRAND_COLORS.island} />
      <Path
        d="M12 87q6-4 12 0t12 0 12 0 12 0 12 0 12 0"
        stroke={BRAND_COLORS.drop}
        strokeWidth={3.5}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}
