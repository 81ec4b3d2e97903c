import { useRef } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';

import { useOpenConsultationMutation } from '../../api/consultationsApi';
import { useServices } from '../../store/dependencies';
import { updateProfile } from '../../store/profileThunks';
import { syncAccount } from '../../store/syncThunks';

/** Returns a function that opens a consultation from the form's values, and resolves to it. */
export function useOpenConsultation(profileId) {
  const dispatch = useDispatch();
  const { createUuid } = useServices();
  const [openConsultation] = useOpenConsultationMutation();
  const lastAttemptRef = useRef({});

  // The server ignores a repeated id, so only an unchanged question may reuse one.
  function getConsultationId(question) {
    if (!shallowEqual(lastAttemptRef.current.question, question)) {
      lastAttemptRef.current = { question, id: createUuid() };
    }
    return lastAttemptRef.current.id;
  }

  return async ({ shareLogWithCareTeam, ...question }) => {
    await dispatch(updateProfile(profileId, { shareLogWithCareTeam }));
    // The server copies the attachment from its own log, which must have the latest readings.
    if (question.attachedDayCount > 0) await dispatch(syncAccount());
    return openConsultation({ ...question, profileId, id: getConsultationId(question) }).unwrap();
  };
}
