import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { convertToNewEntry, resolveEntryTime } from './entryConversion';
import { hasValidValue } from './entryForm';
import { formatDayAndTime, formatEntryValues } from './entryLabels';
import { Card } from '../../components/Card';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToast } from '../../components/toast';
import { useNow } from '../../components/useNow';
import { joinDetails } from '../../locales/formatters';

/** The frame of Add entry and Edit entry. Its button names every value that it will save. */
export function EntryFormScreen({ form, types, profile, title, headerActions, onSave, children }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const now = useNow();
  const { control, handleSubmit } = form;
  const values = useWatch({ control });
  const [saveValues, submitState] = useSubmit(onSave);
  const validEntries = types
    .filter((type) => hasValidValue(t, values, type))
    .map((type) => convertToNewEntry(values, type, now));
  const valuesText = formatEntryValues(t, validEntries, values.unit);
  const subtitle = joinDetails([
    t('entry.forProfile', { name: profile.name }),
    formatDayAndTime(t, resolveEntryTime(values.when, now), now),
  ]);

  // A text field with an error takes the focus. Any other error may be out of view.
  function revealErrors(errors) {
    if ([...types, 'note'].some((name) => errors[name])) return;
    Keyboard.dismiss();
    showError({ code: errors.insulinKind ? 'insulin_kind_required' : 'entry_time_in_future' });
  }

  return (
    <Screen
      header={<Header leading="close" title={title} subtitle={subtitle} actions={headerActions} />}
      footer={
        <SubmitFooter
          label={valuesText ? t('entry.saveValues', { values: valuesText }) : t('common.save')}
          state={submitState}
          onPress={handleSubmit(saveValues, revealErrors)}
        />
      }
    >
      <ScrollBody>
        {children}
        {!types.includes('note') && (
          <Card>
            <TextField
              control={control}
              name="note"
              label={t('entry.optionalNote')}
              placeholder={t('entry.notePlaceholder')}
              multiline
            />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
