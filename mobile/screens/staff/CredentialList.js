import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

/** Lists the non-empty `values`, whose keys are those of `staff.fields`. */
export function CredentialList({ values }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {Object.entries(values)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <Row key={name} align="flex-start">
            <Text variant="caption" color="textMuted" style={styles.label}>
              {t(`staff.fields.${name}`)}
            </Text>
            <Text selectable variant="label" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 2 },
  value: { flex: 3 },
});
