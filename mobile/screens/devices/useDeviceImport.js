import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../store/dependencies';
import {
  downloadFromPeripheral,
  getPairedDevice,
  importDownload,
  pairDevice,
} from '../../store/devices/deviceThunks';

/**
 * Imports from `pairedDevice`, or pairs a new device if that is undefined. Returns the current step:
 * its `name`, and the props of its view. Unmounting before the save cancels the import.
 */
export function useDeviceImport(profileId, pairedDevice) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { bluetooth, haptics } = useServices();
  const [step, setStep] = useState({ name: 'preparing' });
  const attemptRef = useRef({ isCancelled: false, peripheralId: null });

  function runStep(name, runAction, onRetry = () => runStep(name, runAction)) {
    if (attemptRef.current.isCancelled) return;
    setStep({ name });
    runAction().catch((error) => showFailure(error, onRetry));
  }

  function showFailure(error, onRetry = () => startImport()) {
    setStep({ name: 'failed', error, onRetry, onScan: () => startImport() });
  }

  function startImport(peripheralId) {
    runStep('preparing', async () => {
      await bluetooth.requestAccess();
      if (peripheralId) downloadReadings(peripheralId);
      else setStep({ name: 'scanning', onSelect: downloadReadings, onError: showFailure });
    });
  }

  function downloadReadings(peripheralId) {
    attemptRef.current.peripheralId = peripheralId;
    const onProgress = (progress) => setStep({ name: 'transferring', ...progress });
    const request = { profileId, peripheralId, expectedDeviceId: pairedDevice?.id, onProgress };
    runStep(
      'connecting',
      async () => verifyPairing(await dispatch(downloadFromPeripheral(request))),
      () => startImport(peripheralId),
    );
  }

  function verifyPairing(download, shouldReassign = false) {
    const thunk = pairedDevice ? getPairedDevice(download) : pairDevice(download, shouldReassign);
    runStep('saving', async () => {
      try {
        verifyClock(download, await dispatch(thunk));
      } catch (error) {
        if (error.code !== 'device_used_by_other_profile') throw error;
        setStep({ name: 'reassigning', onConfirm: () => verifyPairing(download, true) });
      }
    });
  }

  function verifyClock(download, device) {
    const { clockMismatch } = download;
    const onAnswer = (shouldCorrectClock) => saveReadings(download, { device, shouldCorrectClock });
    if (clockMismatch) setStep({ name: 'correctingClock', clockMismatch, onAnswer });
    else onAnswer(false);
  }

  function saveReadings(download, options) {
    runStep('saving', async () => {
      const { alertEntries, ...result } = await dispatch(importDownload(download, options));
      const onResume = download.error && (() => startImport(download.peripheralId));
      if (!download.error) haptics.notifySuccess();
      setStep({ name: 'finished', ...result, onResume });
      // The most urgent alert is pushed last, so it is on top.
      for (const entry of [...alertEntries].reverse()) {
        const otherEntries = alertEntries.filter(({ id }) => id !== entry.id);
        navigation.push('Alert', { profileId, entry, otherEntries, isSaved: true });
      }
    });
  }

  const handleMount = useEffectEvent(() => startImport(pairedDevice?.peripheralId));
  useEffect(() => {
    const attempt = { isCancelled: false, peripheralId: null };
    attemptRef.current = attempt;
    handleMount();
    return () => {
      attempt.isCancelled = true;
      if (attempt.peripheralId) bluetooth.disconnectPeripheral(attempt.peripheralId);
    };
  }, [bluetooth]);

  return step;
}
