import { useTranslation } from 'react-i18next';

import { useFirstDownload } from './useFirstDownload';
import { Notice } from '../Notice';

/** Says that the log on screen is partial, and otherwise shows nothing. */
export function FirstDownloadNotice({ profileId }) {
  const { t } = useTranslation();
  const { isRunning, isInterrupted } = useFirstDownload(profileId);
  if (isRunning) {
    return (
      <Notice tone="primary" icon="cloud-download" message={t('sync.firstDownload.running')} />
    );
  }
  if (!isInterrupted) return null;
  return (
    <Notice tone="warning" icon="cloud-offline" message={t('sync.firstDownload.interrupted')} />
  );
}
