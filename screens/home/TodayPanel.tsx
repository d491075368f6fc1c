import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getTopicsUsedBetween} from '../../lib/domain/schedule';
import {useAppState} from '../../lib/store/hooks';
import {selectTopicGroups} from '../../lib/store/selectors';
import type {RootNavigation} from '../../navigation/routeTypes';
import type {Topic} from '../../types/model';
import {HeroPanel} from './HeroPanel';

/** The one thing to do next: set up, fill the bank, write, or rest. */
export function TodayPanel(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const today = useAppState(state => state.today);
  const hasProfile = useAppState(state => state.profile !== null);
  const hasUnreadableData = useAppState(
    state => state.unreadableParts.length > 0,
  );
  const {readyTopics, usedTopics} = useAppState(selectTopicGroups);
  const [doneTopic] = getTopicsUsedBetween(usedTopics, today, today);
  const [nextTopic] = readyTopics;

  if (doneTopic) {
    return <DonePanel topic={doneTopic} />;
  }
  if (nextTopic) {
    return <TopicPanel topic={nextTopic} />;
  }
  if (hasUnreadableData) {
    return (
      <HeroPanel
        label={t('home.todayTopic')}
        title={t('home.unreadableTitle')}
        caption={t('home.unreadableCaption')}
        buttons={[
          {
            label: t('topics.add'),
            icon: 'plus',
            variant: 'hero',
            onPress: () => navigation.navigate('TopicEditor'),
          },
        ]}
      />
    );
  }
  if (!hasProfile) {
    return (
      <HeroPanel
        label={t('home.getStarted')}
        title={t('home.noBrandTitle')}
        caption={t('home.noBrandCaption')}
        buttons={[
          {
            label: t('onboarding.setUpBrand'),
            icon: 'storefront-outline',
            variant: 'hero',
            onPress: () => navigation.navigate('BrandSetup'),
          },
        ]}
      />
    );
  }
  return (
    <HeroPanel
      label={t('home.todayTopic')}
      title={t('home.noTopicsTitle')}
      caption={t('home.noTopicsCaption')}
      buttons={[
        {
          label: t('topics.add'),
          variant: 'heroTonal',
          onPress: () => navigation.navigate('TopicEditor'),
        },
        {
          label: t('topics.generate'),
          icon: 'creation',
          variant: 'hero',
          onPress: () => navigation.navigate('GenerateTopics'),
        },
      ]}
    />
  );
}

function TopicPanel({topic}: {topic: Topic}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const hasDraft = useAppState(state => state.contentTopicIds.has(topic.id));
  const params = {topicId: topic.id};
  return (
    <HeroPanel
      label={t('home.todayTopic')}
      title={topic.title}
      caption={t(hasDraft ? 'home.draftCaption' : 'home.outputsCaption')}
      buttons={[
        {
          label: t('home.createContent'),
          icon: hasDraft ? undefined : 'pencil',
          variant: hasDraft ? 'heroTonal' : 'hero',
          onPress: () => navigation.navigate('Create', params),
        },
        hasDraft && {
          label: t('create.openDraft'),
          variant: 'hero',
          onPress: () => navigation.navigate('Result', params),
        },
      ]}
    />
  );
}

function DonePanel({topic}: {topic: Topic}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const hasPosts = useAppState(state => state.contentTopicIds.has(topic.id));
  return (
    <HeroPanel
      isDone
      label={t('home.doneLabel')}
      title={topic.title}
      caption={t('home.doneCaption')}
      buttons={[
        hasPosts && {
          label: t('home.openPosts'),
          icon: 'check',
          variant: 'heroDone',
          onPress: () => navigation.navigate('Result', {topicId: topic.id}),
        },
      ]}
    />
  );
}
