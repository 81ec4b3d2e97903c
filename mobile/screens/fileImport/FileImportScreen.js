import { useTranslation } from 'react-i18next';

import { FORMAT_ICONS } from './importFormatters';
import { ImportList } from './ImportList';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { canEditLog } from '../../domain/profiles';
import { useServices } from '../../store/dependencies';
import { useProfile } from '../../store/profileHooks';

export function FileImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const profile = useProfile(route.params.profileId);

  const [handleChooseFile, chooseState] = useSubmit(async () => {
    const document = await documentPicker.pickDocument();
    if (document) navigation.navigate('ImportPreview', { profileId: profile.id, document });
  });

  const footer = canEditLog(profile) ? (
    <SubmitFooter
      state={chooseState}
      icon="folder-open"
      label={t('fileImport.chooseFile')}
      onPress={handleChooseFile}
    />
  ) : (
    <Notice icon="eye" message={t('fileImport.readOnly')} />
  );
  return (
    <Screen
      header={
        <Header
          title={t('fileImport.title')}
          subtitle={t('fileImport.forProfile', { name: profile.name })}
        />
      }
      footer={footer}
    >
      <ScrollBody>
        <ImportList profile={profile} />
        <SectionHeader title={t('fileImport.sources.title')} />
        <ListCard>
          {Object.entries(FORMAT_ICONS).map(([formatName, icon]) => (
            <ListRow
              key={formatName}
              icon={icon}
              title={t(`fileImport.formats.${formatName}.name`)}
              subtitle={t(`fileImport.formats.${formatName}.steps`)}
            />
          ))}
        </ListCard>
        <Notice message={t('fileImport.sources.hint')} />
      </ScrollBody>
    </Screen>
  );
}
