import { useTranslation } from 'react-i18next';

import { ClockQuestion } from './ClockQuestion';
import { ImportFailure } from './ImportFailure';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ReassignmentQuestion } from './ReassignmentQuestion';
import { ScanView } from './ScanView';
import { useDeviceImport } from './useDeviceImport';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useProfile } from '../../store/profileHooks';

const STEPS_WITH_CLOSE_BUTTON = ['connecting', 'transferring', 'finished'];

function CloseButton({ step, onPress }) {
  const { t } = useTranslation();
  const isFinished = step.name === 'finished';
  return (
    <Button
      variant={isFinished && !step.onResume ? 'filled' : 'tinted'}
      label={isFinished ? t('common.done') : t('common.cancel')}
      onPress={onPress}
    />
  );
}

function StepView({ step: { name, ...props }, profile }) {
  switch (name) {
    case 'scanning':
      return <ScanView profile={profile} {...props} />;
    case 'reassigning':
      return <ReassignmentQuestion profile={profile} {...props} />;
    case 'correctingClock':
      return <ClockQuestion {...props} />;
    case 'finished':
      return <ImportResult profile={profile} {...props} />;
    case 'failed':
      return <ImportFailure {...props} />;
    default:
      return <ImportProgress stepName={name} {...props} />;
  }
}

export function DeviceImportScreen({ navigation, route }) {
  const { profileId, device } = route.params;
  const { t } = useTranslation();
  const profile = useProfile(profileId);
  const step = useDeviceImport(profileId, device);
  const pairingTitle = step.name === 'finished' ? t('devices.paired') : t('devices.pair');

  return (
    <Screen
      header={
        <Header
          leading="close"
          title={device?.name ?? pairingTitle}
          subtitle={t('devices.forProfile', { name: profile.name })}
        />
      }
      footer={
        STEPS_WITH_CLOSE_BUTTON.includes(step.name) && (
          <CloseButton step={step} onPress={() => navigation.goBack()} />
        )
      }
    >
      <ScrollBody>
        <StepView step={step} profile={profile} />
      </ScrollBody>
    </Screen>
  );
}
