import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiImage } from '../../components/ApiImage';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/theme';
import { computeMealCarbs } from '../../domain/foods/portions';
import { formatInstant, joinDetails } from '../../locales/formatters';

/** The stored photo, over an icon that remains if the photo cannot be loaded. */
function MealThumbnail({ imagePath }) {
  return (
    <View aria-hidden>
      <IconBadge isFilled icon="repeat" size={60} />
      <ApiImage path={imagePath} cachePolicy="none" style={styles.thumbnail} />
    </View>
  );
}

/** Offers the confirmed `meal` that the photo closely matches, in place of the new estimate. */
export function RepeatMealCard({ meal, isUsed, onUsedChange }) {
  const { t } = useTranslation();
  const date = formatInstant(t, meal.createdAt, 'short');
  const carbsG = computeMealCarbs(meal.items);
  return (
    <Card tone="primary" style={styles.card}>
      <Row gap="md">
        <MealThumbnail imagePath={meal.imagePath} />
        <Column fill>
          <Text variant="bodyStrong" role="heading">
            {isUsed ? t('photo.repeat.usedTitle', { date }) : t('photo.repeat.title', { date })}
          </Text>
          <Text variant="caption" color="neutral">
            {joinDetails(meal.items.map((item) => item.name))}
          </Text>
        </Column>
      </Row>
      <Button
        isCompact
        variant={isUsed ? 'plain' : 'filled'}
        label={isUsed ? t('photo.repeat.useEstimate') : t('photo.repeat.use', { carbsG })}
        onPress={() => onUsedChange(!isUsed)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  thumbnail: { position: 'absolute', inset: 0, borderRadius: RADIUS.badge },
});
