import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useActions, useAppState} from '../../lib/store/hooks';
import {selectTopicCount} from '../../lib/store/selectors';
import type {TabScreenProps} from '../../navigation/routeTypes';
import {HomeSection} from './HomeSection';

/** Points a new user to the optional features, until the first post is done. */
export function SetupSuggestions(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const {setReminderEnabled} = useActions();
  const isNewUser = useAppState(
    state =>
      state.unreadableParts.length === 0 &&
      selectTopicCount(state, 'used') === 0,
  );
  const hasBlocks = useAppState(state => state.blocks.length > 0);
  const hasReminder = useAppState(state => state.settings.reminderEnabled);

  function enableReminder(): void {
    setReminderEnabled(true);
    // Settings shows the time, or why the reminder stayed off.
    navigation.navigate('Settings');
  }

  if (!isNewUser || (hasBlocks && hasReminder)) {
    return null;
  }
  return (
    <HomeSection title={t('home.suggestions')}>
      {!hasBlocks && (
        <ListRow
          icon="text-box-plus-outline"
          title={t('home.suggestBlockTitle')}
          subtitle={t('home.suggestBlockCaption')}
          onPress={() => navigation.navigate('BlockEditor')}
        />
      )}
      {!hasReminder && (
        <ListRow
          icon="bell-outline"
          title={t('home.suggestReminderTitle')}
          subtitle={t('home.suggestReminderCaption')}
          onPress={enableReminder}
        />
      )}
    </HomeSection>
  );
}
