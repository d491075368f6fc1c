import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScreenLayout} from '../../components/ScreenLayout';
import {SectionHeading} from '../../components/SectionHeading';
import {renderTopTabBar} from '../../components/TopTabBar';
import {searchTopics} from '../../lib/domain/searchTopics';
import {useAppState} from '../../lib/store/hooks';
import {selectTopicGroups} from '../../lib/store/selectors';
import type {
  TabScreenProps,
  TopicBankParamList,
} from '../../navigation/routeTypes';
import {SPACING} from '../../styles/tokens';
import type {Topic} from '../../types/model';
import {SearchField} from './SearchField';
import {TopicActionsDialog} from './TopicActionsDialog';
import {TopicList} from './TopicList';

const StatusTabs = createMaterialTopTabNavigator<TopicBankParamList>();

export function TopicBankScreen({
  navigation,
}: TabScreenProps<'TopicBank'>): ReactElement {
  const {t} = useTranslation();
  const topicGroups = useAppState(selectTopicGroups);
  const hasTopics = useAppState(state => state.topics.length > 0);
  const [menuTopic, setMenuTopic] = useState<Topic | null>(null);
  const [typedQuery, setTypedQuery] = useState('');
  // An empty bank has no search field, and its query would hide the next topic.
  if (!hasTopics && typedQuery !== '') {
    setTypedQuery('');
  }
  const query = useDeferredValue(typedQuery.trim());
  const readyTopics = useMemo(
    () => searchTopics(topicGroups.readyTopics, query),
    [topicGroups, query],
  );
  const usedTopics = useMemo(
    () => searchTopics(topicGroups.usedTopics, query),
    [topicGroups, query],
  );

  const renderTabBar = (props: MaterialTopTabBarProps): ReactElement => (
    <View>
      {renderTopTabBar(props)}
      {hasTopics && (
        <SearchField query={typedQuery} onChangeQuery={setTypedQuery} />
      )}
    </View>
  );

  return (
    <ScreenLayout
      isFooterPlain
      header={
        <View style={styles.heading}>
          <SectionHeading variant="title" title={t('tabs.TopicBank')} />
        </View>
      }
      buttons={[
        {
          label: t('topics.add'),
          icon: 'plus',
          variant: 'tonal',
          onPress: () => navigation.navigate('TopicEditor'),
        },
        {
          label: t('topics.generate'),
          icon: 'creation',
          onPress: () => navigation.navigate('GenerateTopics'),
        },
      ]}>
      {/* Tab swiping is off because the rows use the same gesture. */}
      <StatusTabs.Navigator
        tabBar={renderTabBar}
        backBehavior="none"
        screenOptions={{swipeEnabled: false, lazy: true}}>
        <StatusTabs.Screen
          name="Ready"
          options={{title: t('topics.readyTab', {count: readyTopics.length})}}>
          {() => (
            <TopicList
              status="ready"
              topics={readyTopics}
              query={query}
              onOpenMenu={setMenuTopic}
            />
          )}
        </StatusTabs.Screen>
        <StatusTabs.Screen
          name="Used"
          options={{title: t('topics.usedTab', {count: usedTopics.length})}}>
          {() => (
            <TopicList
              status="used"
              topics={usedTopics}
              query={query}
              onOpenMenu={setMenuTopic}
            />
          )}
        </StatusTabs.Screen>
      </StatusTabs.Navigator>
      {menuTopic && (
        <TopicActionsDialog
          topic={menuTopic}
          onClose={() => setMenuTopic(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm},
});
