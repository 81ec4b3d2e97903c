import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportPostMutation } from '../../../api/communityApi';
import { BottomSheet } from '../../../components/BottomSheet';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useSubmit } from '../../../components/form/useSubmit';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/toast';
import { REPORT_REASONS } from '../../../domain/community';

function ReasonRow({ reason, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={t(`community.report.reasons.${reason}.title`)}
      subtitle={t(`community.report.reasons.${reason}.example`)}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      }
      onPress={onPress}
    />
  );
}

export function ReportSheet({ postId, onDismiss }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [reportPost] = useReportPostMutation();
  const [selectedReason, setSelectedReason] = useState(null);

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
      <ListCard>
        {REPORT_REASONS.map((reason) => (
          <ReasonRow
            key={reason}
            reason={reason}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
