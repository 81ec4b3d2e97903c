import { Path } from 'react-native-svg';

import { buildBarsPath, buildCirclesPath } from '../../domain/glucose/chartGeometry';
import { useTheme } from '../ThemeProvider';

const MARKER_RADIUS = 4.5;
const SQUARE_SIZE = 6;

/** The distance of each type's row below the plot. A meal and its dose often share a time. */
export const MARKER_OFFSETS = { carbs: 8, insulin: 20 };
export const MARKER_ROWS_HEIGHT = 26;

/** Draws `points` of `{ x, y, entry }`: a circle for carbs and a square for insulin. */
export function EntryMarkers({ points }) {
  const { colors } = useTheme();
  const circles = points.filter(({ entry }) => entry.type === 'carbs');
  const squares = points
    .filter(({ entry }) => entry.type === 'insulin')
    .map(({ x, y }) => ({ x, top: y - SQUARE_SIZE / 2, bottom: y + SQUARE_SIZE / 2 }));
  return (
    <>
      <Path d={buildCirclesPath(circles, MARKER_RADIUS)} fill={colors.carbs} />
      <Path
        d={buildBarsPath(squares, SQUARE_SIZE)}
        fill={colors.insulin}
        stroke={colors.insulin}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </>
  );
}
