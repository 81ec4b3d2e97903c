import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { ProfileSwitcherSheet } from './ProfileSwitcherSheet';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDialer } from '../../components/useDialer';
import { RADIUS, SPACING } from '../../constants/theme';
import { selectAppConfig } from '../../store/sessionSlice';

function getDayPeriod(hour) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader({ profile, now }) {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const { helplinePhone } = useSelector(selectAppConfig);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  return (
    <Row style={[styles.header, { paddingTop }]}>
      <Touchable
        aria-label={t('home.switchProfile', { name: profile.name })}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.switcher}
      >
        <Avatar isFilled name={profile.name} />
        <Column fill>
          <Text variant="caption" color="textMuted">
            {t(`home.greetings.${getDayPeriod(now.getHours())}`)}
          </Text>
          <Row gap="xs">
            <Text variant="header" numberOfLines={1} style={styles.name}>
              {profile.name}
            </Text>
            <Icon name="chevron-down" size={18} />
          </Row>
        </Column>
      </Touchable>
      <Button
        isCompact
        variant="tinted"
        tone="danger"
        icon="call"
        label={t('common.helpline')}
        onPress={() => dialNumber(helplinePhone)}
        style={styles.helpline}
      />
      {isSwitcherOpen && (
        <ProfileSwitcherSheet
          activeProfileId={profile.id}
          onDismiss={() => setIsSwitcherOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  switcher: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flexShrink: 1 },
  helpline: { borderRadius: RADIUS.full, paddingHorizontal: SPACING.lg },
});
