import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listTopicOptions } from './topicOptions';
import { BottomSheet } from '../../components/BottomSheet';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { AUTHOR_ROLES } from '../../domain/community';

/** The topics, and the chosen role. `onChange` receives the changed filter. */
export function FeedFilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const roleName = filters.role && t(`community.roles.${filters.role}`);
  return (
    <Column style={styles.bar}>
      <ChipGroup
        isScrollable
        label={t('community.topic')}
        options={[{ value: null, label: t('community.filters.allTopics') }, ...listTopicOptions(t)]}
        value={filters.topic}
        onChange={(topic) => onChange({ topic })}
      />
      {roleName ? (
        <Row wrap>
          <Text variant="label" color="textMuted">
            {t('community.filters.postsBy')}
          </Text>
          <Chip
            isSelected
            icon="close"
            label={roleName}
            aria-label={t('community.filters.clearRole', { roleName })}
            onPress={() => onChange({ role: null })}
          />
        </Row>
      ) : null}
    </Column>
  );
}

export function RoleFilterSheet({ value, onChange, onDismiss }) {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('community.filters.everyone') },
    ...AUTHOR_ROLES.map((role) => ({ value: role, label: t(`community.roles.${role}`) })),
  ];
  return (
    <BottomSheet title={t('community.filters.role')} onDismiss={onDismiss}>
      <ChipGroup
        label={t('community.filters.postsBy')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <Notice icon="shield-checkmark" tone="primary" message={t('community.filters.badges')} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
