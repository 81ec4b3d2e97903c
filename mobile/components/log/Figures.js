import { StyleSheet } from 'react-native';

import { Column, Row } from '../Layout';
import { Quantity } from '../Quantity';
import { Text } from '../Text';

/** A row of Figure children, which wraps on a narrow phone or with large text. */
export function FigureRow({ children }) {
  return (
    <Row wrap align="flex-start">
      {children}
    </Row>
  );
}

export function Figure({ label, quantity, detail }) {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Quantity {...quantity} />
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
});
