import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { FOOD_SOURCE_CREDITS } from '../../domain/foods/catalog';

const NOTE_ICONS = { averages: 'stats-chart', portions: 'scale', fibre: 'leaf' };

export function FoodSourcesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('foods.sources.title')} />}>
      <ScrollBody>
        <ListCard>
          {Object.entries(NOTE_ICONS).map(([note, icon]) => (
            <ListRow
              key={note}
              icon={icon}
              title={t(`foods.sources.notes.${note}.title`)}
              subtitle={t(`foods.sources.notes.${note}.message`)}
            />
          ))}
        </ListCard>
        <SectionHeader title={t('foods.sources.credits')} />
        {Object.entries(FOOD_SOURCE_CREDITS).map(([source, credit]) => (
          <Card key={source} title={t(`foods.sources.names.${source}`)}>
            <Text selectable variant="caption" color="textMuted">
              {credit}
            </Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
