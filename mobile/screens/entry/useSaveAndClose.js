import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

import { listAlertEntries } from '../../domain/alerts';
import { useServices } from '../../store/dependencies';

/** An alert is often still open beneath the form that its reminder opened. */
function isSupersededAlert({ name, params }, profileId, newEntries) {
  if (name !== 'Alert' || params.profileId !== profileId) return false;
  return newEntries.some(
    ({ type, time }) => type === params.entry.type && time > params.entry.time,
  );
}

/**
 * Returns `saveAndClose(entries, writeEntries)`, which resolves to whether it opened an alert for
 * `entries`. Alerts open even if the write fails; the form then stays beneath them.
 */
export function useSaveAndClose(profileId, markSaved) {
  const navigation = useNavigation();
  const formRoute = useRoute();
  const { haptics } = useServices();

  function removeRoutes(isRemoved) {
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => !isRemoved(route));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return async function saveAndClose(entries, writeEntries) {
    // The most urgent alert is pushed last, so it is on top.
    const alertEntries = listAlertEntries(entries, new Date()).reverse();
    let isSaved = false;
    try {
      await writeEntries();
      isSaved = true;
      haptics.notifySuccess();
      markSaved();
      removeRoutes(
        (route) => route.key === formRoute.key || isSupersededAlert(route, profileId, entries),
      );
    } finally {
      for (const entry of alertEntries) {
        const otherEntries = entries.filter((otherEntry) => otherEntry !== entry);
        navigation.push('Alert', { profileId, entry, otherEntries, isSaved });
      }
    }
    return alertEntries.length > 0;
  };
}
