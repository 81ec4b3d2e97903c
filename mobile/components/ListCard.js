import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { SPACING } from '../constants/theme';

/** A card of ListRow children, with dividers between them. */
export function ListCard({ tone, children }) {
  return (
    <Card tone={tone} style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
});
