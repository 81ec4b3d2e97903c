import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/ThemeProvider';
import { SPACING } from '../../../constants/theme';
import { buildOrderTimeline } from '../../../domain/shop/orderTimeline';
import { formatInstant } from '../../../locales/formatters';

function getStepIcon({ status, time }) {
  if (!time) return { name: 'ellipse-outline', color: 'inputBorder' };
  if (status === 'cancelled') return { name: 'close-circle', color: 'neutral' };
  return { name: 'checkmark-circle', color: 'primary' };
}

function TimelineStep({ step, nextStep }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = nextStep?.time ? colors.primary : colors.border;
  return (
    <Row accessible role="listitem" gap="md" align="stretch">
      <Column align="center">
        <Icon size={22} {...getStepIcon(step)} />
        {nextStep && <View style={[styles.connector, { backgroundColor }]} />}
      </Column>
      <Row fill wrap align="baseline" justify="space-between" style={nextStep && styles.spacing}>
        <Text variant={step.time ? 'bodyStrong' : 'body'} color={step.time ? 'text' : 'textMuted'}>
          {t(`shop.statuses.${step.status}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {step.time ? formatInstant(t, step.time) : t('shop.order.notYet')}
        </Text>
      </Row>
    </Row>
  );
}

export function OrderTimeline({ order }) {
  const { t } = useTranslation();
  const steps = buildOrderTimeline(order);
  return (
    <Card title={t('shop.order.progress')}>
      <View role="list">
        {steps.map((step, index) => (
          <TimelineStep key={step.status} step={step} nextStep={steps[index + 1]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, borderRadius: 1 },
  spacing: { paddingBottom: SPACING.lg },
});
