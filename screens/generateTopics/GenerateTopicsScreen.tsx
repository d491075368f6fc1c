import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ReadOnlyScreen} from '../../components/ReadOnlyScreen';
import {useAppState} from '../../lib/store/hooks';
import {useRequiredProfile} from '../../navigation/useRequiredProfile';
import {TopicChecklistView} from './TopicChecklistView';
import {TopicRequestForm} from './TopicRequestForm';

export function GenerateTopicsScreen(): ReactElement | null {
  const {t} = useTranslation();
  const {profile, isRedirecting} = useRequiredProfile();
  const topicChecklist = useAppState(state => state.topicChecklist);
  const isChecklistUnreadable = useAppState(state =>
    state.unreadableParts.includes('topicChecklist'),
  );

  if (isRedirecting) {
    return null;
  }
  if (topicChecklist) {
    return <TopicChecklistView checklist={topicChecklist} />;
  }
  return profile && !isChecklistUnreadable ? (
    <TopicRequestForm profile={profile} />
  ) : (
    <ReadOnlyScreen title={t('topics.generate')} />
  );
}
