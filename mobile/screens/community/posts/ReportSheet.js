import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportPostMutation } from '../../../api/communityApi';
import { BottomSheet } from '../../../components/BottomSheet';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useSubmit } from '../../../components/form/useSubmit';
import { RadioList } from '../../../components/RadioList';
import { useToast } from '../../../components/toast';
import { REPORT_REASONS } from '../../../domain/community';

export function ReportSheet({ postId, onDismiss }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [reportPost] = useReportPostMutation();
  const [selectedReason, setSelectedReason] = useState(null);
  const options = REPORT_REASONS.map((reason) => ({
    value: reason,
    title: t(`community.report.reasons.${reason}.title`),
    subtitle: t(`community.report.reasons.${reason}.example`),
  }));

  const [sendReport, submitState] = useSubmit(async () => {
    await reportPost({ postId, reason: selectedReason }).unwrap();
    showSuccess(t('community.report.sent'));
    onDismiss();
  });

  return (
    <BottomSheet
      title={t('community.report.title')}
      subtitle={t('community.report.subtitle')}
      footer={
        <SubmitFooter
          label={t('community.report.send')}
          state={submitState}
          disabled={!selectedReason}
          onPress={sendReport}
        />
      }
      onDismiss={onDismiss}
    >
      <RadioList
        label={t('community.report.title')}
        options={options}
        value={selectedReason}
        onChange={setSelectedReason}
      />
    </BottomSheet>
  );
}
