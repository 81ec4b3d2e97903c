import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Logo } from '../../components/artwork/Logo';
import { HeaderButton, HeaderPanel } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';

export function BrandHeader({ isClosable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderPanel>
      <Row gap="md" style={styles.row}>
        <Logo size={76} />
        <Column fill>
          <Text variant="display" color="onHeader" style={styles.name}>
            Isletta
          </Text>
          <Text variant="caption" color="onHeaderMuted">
            {t('auth.tagline')}
          </Text>
        </Column>
        {isClosable && (
          <HeaderButton
            icon="close"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        )}
      </Row>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.lg },
  name: { fontSize: 36, lineHeight: 42 },
});
