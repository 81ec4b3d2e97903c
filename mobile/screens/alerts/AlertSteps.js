import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EMERGENCY_STEPS } from './alertContent';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { RADIUS } from '../../constants/theme';

function StepNumber({ number, tone }) {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <Column align="center" justify="center" style={[styles.number, { backgroundColor }]}>
      <Text variant="section" color={tone}>
        {number}
      </Text>
    </Column>
  );
}

/** `textOptions` are the i18next options of each step's text. */
export function AlertSteps({ steps, textOptions }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {steps.map((step, index) => (
        <ListRow
          key={step}
          accessible
          leading={
            <StepNumber
              number={index + 1}
              tone={EMERGENCY_STEPS.includes(step) ? 'danger' : 'primary'}
            />
          }
          title={t(`alerts.steps.${step}.title`, textOptions)}
          subtitle={t(`alerts.steps.${step}.detail`, textOptions)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 38, minHeight: 38, borderRadius: RADIUS.badge },
});
