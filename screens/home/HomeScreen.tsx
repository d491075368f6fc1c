import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FormScrollView} from '../../components/FormScrollView';
import {useDateFormat} from '../../components/hooks/useDateFormat';
import {ScreenLayout} from '../../components/ScreenLayout';
import {useAppState} from '../../lib/store/hooks';
import {SPACING} from '../../styles/tokens';
import {SetupSuggestions} from './SetupSuggestions';
import {StatTiles} from './StatTiles';
import {TodayPanel} from './TodayPanel';
import {TopicSupplyNotice} from './TopicSupplyNotice';
import {UpNextList} from './UpNextList';
import {WeekStrip} from './WeekStrip';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const today = useAppState(state => state.today);
  const businessName = useAppState(state => state.profile?.name);
  return (
    <ScreenLayout>
      <FormScrollView>
        <View style={styles.heading}>
          <AppText variant="caption" isMuted>
            {formatDate(today, 'full')}
          </AppText>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {businessName || t('common.appName')}
          </AppText>
        </View>
        <WeekStrip />
        <TodayPanel />
        <TopicSupplyNotice />
        <StatTiles />
        <UpNextList />
        <SetupSuggestions />
      </FormScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({heading: {paddingTop: SPACING.sm}});
