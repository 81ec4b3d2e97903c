import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasValidValue } from './entryForm';
import { ValueField } from './ValueField';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { classifyKetones } from '../../domain/alerts';
import { parseDecimal } from '../../domain/numbers';

const LEVEL_APPEARANCE = {
  normal: { tone: 'success', icon: 'checkmark-circle' },
  raised: { tone: 'warning', icon: 'arrow-up-circle' },
  high: { tone: 'veryHigh', icon: 'warning' },
  veryHigh: { tone: 'danger', icon: 'warning' },
};

export function KetonesFields({ control }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const level =
    hasValidValue(t, values, 'ketones') && classifyKetones(parseDecimal(values.ketones));
  return (
    <>
      <ValueField control={control} type="ketones" />
      {level && (
        <Row>
          <Pill {...LEVEL_APPEARANCE[level]} label={t(`entry.ketoneLevels.${level}`)} />
        </Row>
      )}
    </>
  );
}
