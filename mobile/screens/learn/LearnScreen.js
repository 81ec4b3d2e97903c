import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ArticlesView } from './articles/ArticlesView';
import { LectureWeekView } from './lectures/LectureWeekView';
import { SectionTabs } from './SectionTabs';
import { Header, HeaderButton } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { selectUser } from '../../store/sessionSlice';

export function LearnScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const [section, setSection] = useState('articles');
  const composeButton = user.role === 'staff' && user.verified && (
    <HeaderButton
      icon="create-outline"
      label={t('learn.compose.title')}
      onPress={() => navigation.navigate('Compose')}
    />
  );
  return (
    <Screen
      header={
        <Header
          leading="none"
          title={t('learn.title')}
          subtitle={t('learn.subtitle')}
          actions={composeButton}
        >
          <SectionTabs value={section} onChange={setSection} />
        </Header>
      }
    >
      {section === 'articles' ? <ArticlesView /> : <LectureWeekView />}
    </Screen>
  );
}
