import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { DATE_ORDERS } from '../../domain/import/clockTimes';
import { formatDay } from '../../locales/formatters';

function Question({ title, hint, ...choiceProps }) {
  return (
    <Card tone={choiceProps.value ? undefined : 'primary'} title={title} subtitle={hint}>
      <ChipGroup label={title} {...choiceProps} />
    </Card>
  );
}

/** Asks what `file` leaves open. No answer is preselected. */
export function Questions({ file: { ambiguousDate, unknownInsulinLabels }, answers, onChange }) {
  const { t } = useTranslation();
  const insulinOptions = ['rapid', 'basal'].map((value) => ({
    value,
    label: t(`common.insulinKinds.${value}`),
  }));
  return (
    <>
      {ambiguousDate && (
        <Question
          title={t('fileImport.questions.dateOrder', { text: ambiguousDate.text })}
          hint={t('fileImport.questions.dateOrderHint')}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: formatDay(t, ambiguousDate[value], 'full'),
          }))}
          value={answers.dateOrder}
          onChange={(dateOrder) => onChange({ ...answers, dateOrder })}
        />
      )}
      {unknownInsulinLabels.map((label) => (
        <Question
          key={label}
          title={
            label
              ? t('fileImport.questions.insulinKind', { label })
              : t('fileImport.questions.unnamedInsulinKind')
          }
          hint={t('fileImport.questions.insulinKindHint')}
          options={insulinOptions}
          value={answers.insulinKinds[label]}
          onChange={(kind) =>
            onChange({ ...answers, insulinKinds: { ...answers.insulinKinds, [label]: kind } })
          }
        />
      ))}
    </>
  );
}
