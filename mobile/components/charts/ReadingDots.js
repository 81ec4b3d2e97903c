import { Path } from 'react-native-svg';

import { BAND_FILLS } from '../../constants/colors';
import { isSensorReading } from '../../domain/entries';
import { buildCirclesPath } from '../../domain/glucose/chartGeometry';
import { classifyAgainstTarget } from '../../domain/glucose/classification';
import { useTheme } from '../ThemeProvider';

const SENSOR_RADIUS = 1.7;
const METER_RADIUS = 4.5;
const HALO_RATIO = 1.35;
const CROWDED_METER_RADIUS = 2.8;
const MAX_UNCROWDED_COUNT = 30;

function BandPaths({ points, radius, profile }) {
  // Lows are drawn last, so that nothing covers them.
  return ['inRange', 'high', 'low'].map((band) => {
    const bandPoints = points.filter(
      ({ entry }) => classifyAgainstTarget(entry.glucoseMmol, profile) === band,
    );
    const path = buildCirclesPath(bandPoints, radius);
    return path ? <Path key={band} d={path} fill={BAND_FILLS[band]} /> : null;
  });
}

/** Draws `points` of `{ x, y, entry }` in at most six paths. Meter readings are the larger dots. */
export function ReadingDots({ points, profile, highlightedId }) {
  const { colors } = useTheme();
  const isLarge = ({ entry }) => !isSensorReading(entry) || entry.id === highlightedId;
  const smallPoints = points.filter((point) => !isLarge(point));
  const largePoints = points.filter(isLarge);
  const largeRadius =
    largePoints.length > MAX_UNCROWDED_COUNT ? CROWDED_METER_RADIUS : METER_RADIUS;
  return (
    <>
      <BandPaths points={smallPoints} radius={SENSOR_RADIUS} profile={profile} />
      <Path d={buildCirclesPath(largePoints, largeRadius * HALO_RATIO)} fill={colors.surface} />
      <BandPaths points={largePoints} radius={largeRadius} profile={profile} />
    </>
  );
}
