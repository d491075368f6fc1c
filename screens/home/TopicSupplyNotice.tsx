import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {RowPanel} from '../../components/Panel';
import {getFirstOpenDay} from '../../lib/domain/schedule';
import {useAppState} from '../../lib/store/hooks';
import {selectTopicGroups} from '../../lib/store/selectors';
import type {RootNavigation} from '../../navigation/routeTypes';
import {usePalette} from '../../styles/theme';

const LOW_TOPIC_COUNT = 3;

/** Leads to Generate Topics when a checklist is unfinished or the bank runs low. */
export function TopicSupplyNotice(): ReactElement | null {
  const {t} = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation<RootNavigation>();
  const hasChecklist = useAppState(state => state.topicChecklist !== null);
  const today = useAppState(state => state.today);
  const {readyTopics, usedTopics} = useAppState(selectTopicGroups);
  const readyCount = readyTopics.length;
  // With an empty bank and today still open, the hero panel already says so.
  const isEmptyBankShown =
    readyCount === 0 && getFirstOpenDay(usedTopics, today) === today;

  if (!hasChecklist && (readyCount > LOW_TOPIC_COUNT || isEmptyBankShown)) {
    return null;
  }
  const lowSupplyTitle =
    readyCount === 0
      ? t('home.noTopicsLeft')
      : t('home.fewTopicsLeft', {count: readyCount});
  return (
    <RowPanel>
      <ListRow
        icon={hasChecklist ? 'format-list-checks' : 'creation'}
        iconColor={palette.primary}
        title={hasChecklist ? t('home.checklistTitle') : lowSupplyTitle}
        subtitle={t(
          hasChecklist ? 'home.checklistCaption' : 'home.fewTopicsCaption',
        )}
        onPress={() => navigation.navigate('GenerateTopics')}
      />
    </RowPanel>
  );
}
