import { useTranslation } from 'react-i18next';

import { LastDoses } from './LastDoses';
import { ValueField } from './ValueField';
import { ChoiceField } from '../../components/form/ChoiceField';

const INSULIN_KINDS = ['rapid', 'basal'];

export function InsulinFields({ control, profile, editedEntry }) {
  const { t } = useTranslation();
  return (
    <>
      {/* Above the field, where the keyboard does not cover it. */}
      {!editedEntry && <LastDoses profile={profile} />}
      <ValueField control={control} type="insulin" />
      <ChoiceField
        control={control}
        name="insulinKind"
        label={t('entry.insulinKind')}
        options={INSULIN_KINDS.map((kind) => ({
          value: kind,
          label: t(`common.insulinKinds.${kind}`),
        }))}
      />
    </>
  );
}
