import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SPACING } from '../constants/theme';

/** `leading` replaces the icon badge, and `trailing` the chevron of a pressable row. */
export function ListRow({ title, subtitle, icon, tone, leading, trailing, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress ? (
    <Icon name="chevron-forward" size={18} color="textMuted" />
  ) : null;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing ?? chevron}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingVertical: 10,
  },
});
