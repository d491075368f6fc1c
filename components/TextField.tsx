import {useContext, useRef, type ReactElement, type ReactNode} from 'react';
import {View, type TextInputProps} from 'react-native';
import {TextInput} from 'react-native-paper';
import {countCharacters} from '../lib/domain/textLimits';
import {createStylesHook, usePalette} from '../styles/theme';
import {RADII, SIZES, SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {FocusedFieldContext} from './FormScrollView';
import {useAnnouncement} from './hooks/useAnnouncement';
import {useInputLimit} from './hooks/useInputLimit';
import {useSelectionRequest, type TextRange} from './hooks/useSelectionRequest';

/** Paper's own limit is 1.5. */
const MAX_FONT_SCALE = 2;

export interface TextFieldProps
  extends Pick<
    TextInputProps,
    | 'placeholder'
    | 'multiline'
    | 'autoFocus'
    | 'autoCapitalize'
    | 'autoComplete'
    | 'autoCorrect'
    | 'inputMode'
    | 'secureTextEntry'
    | 'returnKeyType'
    | 'submitBehavior'
  > {
  label: string;
  isLabelHidden?: boolean;
  /** Uses the field fill color, for a field inside a panel. */
  isFilled?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  onSubmitEditing?: () => void;
  /** Shows a counter. The input never cuts text: maxLength breaks Hangul composition. */
  characterLimit?: number;
  hint?: string;
  error?: string;
  selectionRequest?: TextRange;
  /** A control beside the input. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  isFilled = false,
  value,
  onChangeText,
  onBlur,
  characterLimit,
  hint,
  error,
  selectionRequest,
  accessory,
  autoFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const containerRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const selectionProps = useSelectionRequest(selectionRequest);
  const handleChangeText = useInputLimit(onChangeText);
  useAnnouncement(error);

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="captionStrong" isMuted style={styles.label}>
            {label}
          </AppText>
          {characterLimit !== undefined && (
            <CharacterCounter text={value} limit={characterLimit} />
          )}
        </View>
      )}
      <View style={styles.inputRow}>
        <TextInput
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          mode="outlined"
          dense
          aria-label={label}
          value={value}
          error={error !== undefined}
          placeholderTextColor={palette.mutedText}
          outlineColor={isFilled ? palette.fieldFill : palette.border}
          outlineStyle={styles.outline}
          style={isFilled ? styles.filledField : styles.field}
          contentStyle={
            inputProps.multiline
              ? styles.multilineInput
              : styles.singleLineInput
          }
          onChangeText={handleChangeText}
          onFocus={() => setFocusedField(containerRef.current)}
          onBlur={() => {
            setFocusedField(null);
            onBlur?.();
          }}
          {...selectionProps}
          autoFocus={autoFocus || selectionProps.autoFocus}
          {...inputProps}
        />
        {accessory}
      </View>
      {(error ?? hint) !== undefined && (
        <AppText
          variant="caption"
          // Native Text ignores aria-live.
          accessibilityLiveRegion="polite"
          color={error ? palette.error : palette.mutedText}>
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

function CharacterCounter({
  text,
  limit,
}: {
  text: string;
  limit: number;
}): ReactElement {
  const palette = usePalette();
  const characterCount = countCharacters(text);
  return (
    <AppText
      variant="caption"
      color={characterCount > limit ? palette.error : palette.mutedText}>
      {`${characterCount} / ${limit}`}
    </AppText>
  );
}

const useStyles = createStylesHook(palette => ({
  container: {gap: 6},
  labelRow: {flexDirection: 'row', gap: SPACING.sm},
  label: {flex: 1},
  outline: {borderRadius: RADII.control},
  inputRow: {flexDirection: 'row', gap: SPACING.sm},
  field: {flex: 1, backgroundColor: palette.surface},
  filledField: {flex: 1, backgroundColor: palette.fieldFill},
  singleLineInput: {
    height: 'auto',
    minHeight: SIZES.button,
    paddingHorizontal: 14,
  },
  multilineInput: {
    minHeight: 112,
    maxHeight: 160,
    lineHeight: 24,
    paddingHorizontal: 14,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
}));
