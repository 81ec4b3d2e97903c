import { useRef, useState } from 'react';

import { useToast } from '../../../components/toast';
import { useDocument } from '../../../store/documents';
import { DRAFTS_DOCUMENT } from '../chatDocuments';

const DRAFT_SAVE_DELAY_MS = 300;

/** Returns `[text, changeText]`. A pending save still runs after the screen has closed. */
export function useDraft(consultationId) {
  const { showError } = useToast();
  const [{ currentData: drafts }, updateDrafts] = useDocument(DRAFTS_DOCUMENT);
  const [typedText, setTypedText] = useState(null);
  const timeoutIdRef = useRef(null);

  function saveDraft(text) {
    updateDrafts((stored) => ({ ...stored, [consultationId]: text || undefined })).catch(showError);
  }

  function changeText(text) {
    setTypedText(text);
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(() => saveDraft(text), DRAFT_SAVE_DELAY_MS);
  }

  return [typedText ?? drafts?.[consultationId] ?? '', changeText];
}
