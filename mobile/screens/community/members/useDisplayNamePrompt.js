import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IdentitySheet } from './IdentitySheet';
import { selectUser } from '../../../store/sessionSlice';

/**
 * Returns `[submitWithName, prompt]`. `submitWithName(values)` calls `submitValues(values)` once
 * the user has a display name. Render `prompt`, which asks for a missing one.
 */
export function useDisplayNamePrompt(submitValues) {
  const { t } = useTranslation();
  const { displayName } = useSelector(selectUser);
  const [pendingValues, setPendingValues] = useState(null);

  function submitWithName(values) {
    if (displayName) submitValues(values);
    else setPendingValues(values);
  }

  function handleSaved() {
    setPendingValues(null);
    submitValues(pendingValues);
  }

  const prompt = pendingValues && (
    <IdentitySheet
      submitLabel={t('community.identity.saveAndPost')}
      onSaved={handleSaved}
      onDismiss={() => setPendingValues(null)}
    />
  );
  return [submitWithName, prompt];
}
