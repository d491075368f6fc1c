import {useState, type ComponentType, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import type {InlineTimePickerProps} from '../../types/services';

interface TimePickerDialogProps {
  Picker: ComponentType<InlineTimePickerProps>;
  initialTime: string;
  onConfirm: (time: string) => void;
  onClose: () => void;
}

/** Holds a draft time, since an inline picker reports every turn of its wheel. */
export function TimePickerDialog({
  Picker,
  initialTime,
  onConfirm,
  onClose,
}: TimePickerDialogProps): ReactElement {
  const {t} = useTranslation();
  const [time, setTime] = useState(initialTime);
  return (
    <ConfirmDialog
      title={t('settings.reminder.pickerTitle')}
      message={t('settings.reminder.pickerMessage')}
      confirmLabel={t('common.save')}
      onConfirm={() => onConfirm(time)}
      onClose={onClose}>
      <View style={styles.picker}>
        <Picker time={time} onChangeTime={setTime} />
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({picker: {alignItems: 'center'}});
