import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportPreview } from './ImportPreview';
import { ProgressCard } from './ProgressCard';
import { useProgressTask } from './useProgressTask';
import { EmptyState } from '../../components/EmptyState';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { checkFileSize, readExportFile } from '../../domain/import/readExportFile';
import { runStepsInSlices } from '../../domain/import/steps';
import { getErrorMessage } from '../../locales/errorMessages';
import { useServices } from '../../store/dependencies';
import { useProfile } from '../../store/profileHooks';

export function ImportPreviewScreen({ navigation, route }) {
  const { profileId, document } = route.params;
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const profile = useProfile(profileId);
  const readFile = useCallback(
    async (taskOptions) => {
      checkFileSize(document.sizeBytes);
      return runStepsInSlices(readExportFile(await documentPicker.readText(document)), taskOptions);
    },
    [document, documentPicker],
  );
  const { result: file, error, progress } = useProgressTask(readFile);

  const [handleChooseFile, chooseState] = useSubmit(async () => {
    const otherDocument = await documentPicker.pickDocument();
    if (otherDocument) navigation.setParams({ document: otherDocument });
  });

  const header = (
    <Header
      title={t('fileImport.preview.title')}
      subtitle={t('fileImport.forProfile', { name: profile.name })}
    />
  );
  if (file)
    return <ImportPreview header={header} profile={profile} file={file} fileName={document.name} />;
  return (
    <Screen header={header}>
      <ScrollBody>
        {error ? (
          <EmptyState
            icon="document-text"
            tone="warning"
            title={t('fileImport.preview.failedTitle')}
            message={getErrorMessage(t, error)}
          >
            <SubmitFooter
              state={chooseState}
              icon="folder-open"
              label={t('fileImport.chooseAnother')}
              onPress={handleChooseFile}
            />
          </EmptyState>
        ) : (
          <ProgressCard stage="reading" progress={progress} />
        )}
      </ScrollBody>
    </Screen>
  );
}
