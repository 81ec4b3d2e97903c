import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileCard } from './FileCard';
import { PlanChoices } from './PlanChoices';
import { PlannedEntries } from './PlannedEntries';
import { ProgressCard } from './ProgressCard';
import { Questions } from './Questions';
import { SkippedRows } from './SkippedRows';
import { useImportPreview } from './useImportPreview';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useSubmit } from '../../components/form/useSubmit';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToast } from '../../components/toast';
import { selectPlannedEntries } from '../../domain/import/importPlan';
import { getDeviceTimeZone } from '../../domain/import/timeZones';
import { useImportActions } from '../../store/fileImportHooks';

export function ImportPreview({ header, profile, file, fileName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { saveImport } = useImportActions(profile.id);
  const [answers, setAnswers] = useState(() => ({
    timeZone: getDeviceTimeZone(),
    insulinKinds: {},
  }));
  const [choices, setChoices] = useState({ shouldRestore: false, shouldAddDuplicates: false });
  const [saveProgress, setSaveProgress] = useState(0);
  const { result: preview, error, progress } = useImportPreview(profile.id, file, answers);
  const selection = useMemo(
    () => preview && selectPlannedEntries(preview.plan, choices),
    [preview, choices],
  );
  const entryCount = selection
    ? selection.addedEntries.length + selection.restoredEntries.length
    : 0;

  const [handleSave, saveState] = useSubmit(async () => {
    const details = { id: preview.importId, fileName, formatName: file.format.name };
    const count = await saveImport(details, selection, setSaveProgress);
    showSuccess(t('fileImport.preview.saved', { count }));
    if (navigation.isFocused()) navigation.goBack();
  });

  const footer = (
    <SubmitFooter
      state={saveState}
      label={t('fileImport.preview.submit', { count: entryCount })}
      disabled={entryCount === 0}
      onPress={handleSave}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {saveState.isSubmitting ? (
        <ScrollBody>
          <ProgressCard stage="saving" progress={saveProgress} />
        </ScrollBody>
      ) : (
        <ScrollBody>
          <FileCard
            file={file}
            fileName={fileName}
            profile={profile}
            dayRange={preview?.dayRange}
            timeZone={answers.timeZone}
            onChangeTimeZone={(timeZone) => setAnswers({ ...answers, timeZone })}
          />
          <Questions file={file} answers={answers} onChange={setAnswers} />
          <ErrorNotice error={error} />
          {progress !== undefined && <ProgressCard stage="comparing" progress={progress} />}
          {preview && (
            <>
              {!preview.isLogComplete && (
                <Notice
                  tone="warning"
                  icon="cloud-offline"
                  message={t('fileImport.preview.logIncomplete')}
                />
              )}
              <PlanChoices
                plan={preview.plan}
                unit={profile.unit}
                choices={choices}
                onChange={setChoices}
              />
              <PlannedEntries plan={preview.plan} selection={selection} />
              <SkippedRows groups={preview.skippedGroups} storedCount={preview.plan.storedCount} />
            </>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
