import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {AppIcon} from '../../components/AppIcon';
import {AppIconButton} from '../../components/AppIconButton';
import {useInputLimit} from '../../components/hooks/useInputLimit';
import {createStylesHook, usePalette} from '../../styles/theme';
import {FONT_FAMILIES, RADII, SIZES, SPACING} from '../../styles/tokens';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({
  query,
  onChangeQuery,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const handleChangeText = useInputLimit(onChangeQuery);
  return (
    <View style={styles.field}>
      <AppIcon name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={t('topics.search')}
        placeholder={t('topics.search')}
        placeholderTextColor={palette.mutedText}
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={handleChangeText}
        style={styles.input}
      />
      {query !== '' && (
        <AppIconButton
          icon="close-circle"
          size={18}
          label={t('topics.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.screen,
    marginVertical: SPACING.md,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: palette.fieldFill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: palette.text,
  },
}));
