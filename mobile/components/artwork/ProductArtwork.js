import Svg, { G, Path } from 'react-native-svg';

import { BookDrawing, InsuranceDrawing, ServiceDrawing, VideoDrawing } from './GuidanceDrawings';
import {
  CgmDrawing,
  GeneTestDrawing,
  InjectionDrawing,
  MeterDrawing,
  PumpDrawing,
} from './SupplyDrawings';
import { BRAND_COLORS } from '../../constants/colors';
import { useTheme } from '../ThemeProvider';

const DRAWINGS = {
  cgm: CgmDrawing,
  meter: MeterDrawing,
  lancetInjection: InjectionDrawing,
  pump: PumpDrawing,
  video: VideoDrawing,
  service: ServiceDrawing,
  insurance: InsuranceDrawing,
  geneTest: GeneTestDrawing,
  book: BookDrawing,
};

/** A shop category's subject above the island, filling its parent. `isCompact` omits the island. */
export function ProductArtwork({ category, tone, isCompact }) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[category];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={isCompact ? '5 -9 110 110' : '-6 -8 132 132'}
      aria-hidden
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Drawing
          accent={colors[tone]}
          body={colors.onHeader}
          shade={colors.onHeaderMuted}
          screen={colors.header}
          trace={BRAND_COLORS.drop}
          highlight={BRAND_COLORS.island}
        />
        {!isCompact && (
          <G>
            <Path d="M26 107c9-10 20-15 34-15s25 5 34 15Z" fill={BRAND_COLORS.island} />
            <Path
              d="M18 107q6-4 12 0t12 0 12 0 12 0 12 0 12 0 12 0"
              stroke={BRAND_COLORS.drop}
              strokeWidth={3.5}
            />
          </G>
        )}
      </G>
    </Svg>
  );
}
