import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { SPACING } from '../constants/theme';

export function SectionHeader({ title, detail }) {
  return (
    <Row justify="space-between" wrap style={styles.row}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs, rowGap: 0 },
});
