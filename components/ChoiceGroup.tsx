import type {ReactElement} from 'react';
import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {createStylesHook, usePalette} from '../styles/theme';
import {RADII, SIZES, SPACING} from '../styles/tokens';
import {AppText} from './AppText';

interface ChoiceGroupProps<Value extends string> {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value extends string>({
  label,
  isLabelHidden = false,
  hint,
  values,
  selectedValue,
  getValueLabel,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" isMuted>
          {label}
        </AppText>
      )}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {values.map(value => {
          const isSelected = value === selectedValue;
          return (
            <TouchableRipple
              key={value}
              borderless
              role="radio"
              aria-label={getValueLabel(value)}
              aria-checked={isSelected}
              onPress={() => onChange(value)}
              style={[styles.option, isSelected && styles.selectedOption]}>
              <AppText
                variant="bodyStrong"
                color={
                  isSelected ? palette.onPrimaryContainer : palette.mutedText
                }>
                {getValueLabel(value)}
              </AppText>
            </TouchableRipple>
          );
        })}
      </View>
      {hint !== undefined && (
        <AppText variant="caption" isMuted>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  container: {gap: 6},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  option: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    minWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedOption: {
    borderColor: palette.primary,
    backgroundColor: palette.primaryContainer,
  },
}));
