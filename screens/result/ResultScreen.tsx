import {createMaterialTopTabNavigator} from '@react-navigation/material-top-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppBar} from '../../components/AppBar';
import {ContentSetFallback} from '../../components/ContentSetFallback';
import {useContentSetLoader} from '../../components/hooks/useContentSetLoader';
import {renderTopTabBar} from '../../components/TopTabBar';
import {useAppState} from '../../lib/store/hooks';
import {selectTopic} from '../../lib/store/selectors';
import type {RootScreenProps} from '../../navigation/routeTypes';
import {useMarkUsedAction} from '../../navigation/useMarkUsedAction';
import {CardsTab} from './CardsTab';
import {PostTab} from './PostTab';

const OutputTabs = createMaterialTopTabNavigator<{
  Blog: undefined;
  Cards: undefined;
  Thread: undefined;
}>();

export function ResultScreen({route}: RootScreenProps<'Result'>): ReactElement {
  const {t} = useTranslation();
  const {topicId} = route.params;
  const title = useAppState(state => selectTopic(state, topicId)?.title ?? '');
  const loader = useContentSetLoader(topicId);
  const markUsedAction = useMarkUsedAction(topicId);

  if (loader.status !== 'loaded') {
    return <ContentSetFallback title={title} loader={loader} />;
  }
  return (
    <View style={styles.screen}>
      <AppBar title={title} action={markUsedAction} />
      <OutputTabs.Navigator
        tabBar={renderTopTabBar}
        backBehavior="none"
        screenOptions={{lazy: true}}>
        <OutputTabs.Screen name="Blog" options={{title: t('result.blog')}}>
          {() => <PostTab topicId={topicId} title={title} section="blog" />}
        </OutputTabs.Screen>
        <OutputTabs.Screen name="Cards" options={{title: t('result.cards')}}>
          {() => <CardsTab topicId={topicId} />}
        </OutputTabs.Screen>
        <OutputTabs.Screen name="Thread" options={{title: t('result.thread')}}>
          {() => <PostTab topicId={topicId} title={title} section="thread" />}
        </OutputTabs.Screen>
      </OutputTabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
