import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {AppSwitch} from '../../components/AppSwitch';
import {AppText} from '../../components/AppText';
import {useExclusiveTask} from '../../components/hooks/useExclusiveTask';
import {useSystemLinks} from '../../components/hooks/useSystemLinks';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowPanel} from '../../components/Panel';
import {useActions, useAppState, useServices} from '../../lib/store/hooks';
import {usePalette} from '../../styles/theme';
import {TimePickerDialog} from './TimePickerDialog';

export function ReminderPanel(): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {timePicker} = useServices();
  const {openAppSettings} = useSystemLinks();
  const {setReminderEnabled, setReminderTime, resetReminder, showToast} =
    useActions();
  const {reminderEnabled, reminderTime} = useAppState(state => state.settings);
  const reminderError = useAppState(state => state.reminderError);
  const {runTask} = useExclusiveTask();
  const [isInlinePickerOpen, setIsInlinePickerOpen] = useState(false);

  async function pickTime(): Promise<void> {
    if (timePicker.presentation === 'inline') {
      setIsInlinePickerOpen(true);
      return;
    }
    try {
      const time = await timePicker.pickTime(reminderTime);
      if (time !== null) {
        setReminderTime(time);
      }
    } catch {
      showToast(t('settings.reminder.pickerFailed'));
    }
  }

  return (
    <>
      <RowPanel>
        <ListRow
          icon="bell-outline"
          title={t('settings.reminder.title')}
          trailing={
            <AppSwitch
              label={t('settings.reminder.title')}
              isOn={reminderEnabled}
              onChange={setReminderEnabled}
            />
          }
        />
        <ListRow
          icon="clock-outline"
          title={t('settings.reminder.time')}
          subtitle={
            Platform.OS === 'android'
              ? t('settings.reminder.approximate')
              : undefined
          }
          aria-label={`${t('settings.reminder.time')}, ${reminderTime}`}
          trailing={
            <AppText variant="bodyStrong" color={palette.primary}>
              {reminderTime}
            </AppText>
          }
          onPress={() => runTask(pickTime)}
        />
      </RowPanel>
      {reminderError === 'permissionDenied' && (
        <Notice
          tone="warning"
          message={t('settings.reminder.permissionDenied')}
          actions={[
            {
              label: t('settings.reminder.openSystemSettings'),
              onPress: openAppSettings,
            },
          ]}
        />
      )}
      {reminderError === 'schedulingFailed' && (
        <Notice
          tone="error"
          message={t('settings.reminder.schedulingFailed')}
          actions={[{label: t('common.retry'), onPress: resetReminder}]}
        />
      )}
      {isInlinePickerOpen && timePicker.presentation === 'inline' && (
        <TimePickerDialog
          Picker={timePicker.Picker}
          initialTime={reminderTime}
          onConfirm={setReminderTime}
          onClose={() => setIsInlinePickerOpen(false)}
        />
      )}
    </>
  );
}
