import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ContentSetFallback} from '../../components/ContentSetFallback';
import {useContentSetLoader} from '../../components/hooks/useContentSetLoader';
import {useAppState} from '../../lib/store/hooks';
import {selectTopic} from '../../lib/store/selectors';
import type {RootScreenProps} from '../../navigation/routeTypes';
import {useRequiredProfile} from '../../navigation/useRequiredProfile';
import {CreateForm} from './CreateForm';

export function CreateScreen({
  route,
}: RootScreenProps<'Create'>): ReactElement | null {
  const {t} = useTranslation();
  const {topicId} = route.params;
  const {profile, isRedirecting} = useRequiredProfile();
  const topic = useAppState(state => selectTopic(state, topicId));
  const loader = useContentSetLoader(topicId);

  if (isRedirecting) {
    return null;
  }
  if (!topic || loader.status === 'loading' || loader.status === 'failed') {
    return <ContentSetFallback title={t('create.title')} loader={loader} />;
  }
  return <CreateForm topic={topic} profile={profile} />;
}
