import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';

const LEADING_ICONS = { back: 'arrow-back', close: 'close' };

export function HeaderButton(props) {
  return <IconButton color="onHeader" background="headerControl" {...props} />;
}

/** The deep panel at the top of a screen. */
export function HeaderPanel({ children }) {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  return (
    <Column gap="md" style={[styles.panel, { backgroundColor: colors.header, paddingTop }]}>
      <FocusedStatusBar style="light" />
      {children}
    </Column>
  );
}

/**
 * A HeaderPanel with a title. `leading` is back, close or none. `actions` are
 * HeaderButtons, and `children` (HeaderTabs, a SearchField) go below the title.
 */
export function Header({ title, subtitle, leading = 'back', actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderPanel>
      <Row gap="md" style={styles.titleRow}>
        {leading !== 'none' && (
          <HeaderButton
            icon={LEADING_ICONS[leading]}
            label={t(`common.${leading}`)}
            onPress={() => navigation.goBack()}
          />
        )}
        <Column fill>
          <Text variant="header" color="onHeader" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onHeaderMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions ? <Row>{actions}</Row> : null}
      </Row>
      {children}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
});
