import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {getClaimContext} from '../../lib/domain/claims/getClaimContext';
import {createStylesHook, usePalette} from '../../styles/theme';
import {RADII, SPACING} from '../../styles/tokens';
import {AppDialog} from '../AppDialog';
import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';
import {
  findSourceClaims,
  type ClaimFinding,
  type ClaimSource,
} from './claimSources';

interface ClaimDialogProps {
  sources: ClaimSource[];
  onClose: () => void;
}

export function ClaimDialog({
  sources,
  onClose,
}: ClaimDialogProps): ReactElement {
  const {t} = useTranslation();

  function selectFinding({source, claim}: ClaimFinding): void {
    onClose();
    source.onSelect({start: claim.startIndex, end: claim.endIndex});
  }

  return (
    <AppDialog
      title={t('claims.title')}
      message={t('claims.message')}
      onDismiss={onClose}
      buttons={[{label: t('common.close'), variant: 'tonal', onPress: onClose}]}
      renderList={header => (
        <FlatList
          data={findSourceClaims(sources)}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={header}
          renderItem={({item}) => (
            <ClaimItem finding={item} onPress={() => selectFinding(item)} />
          )}
        />
      )}
    />
  );
}

function ClaimItem({
  finding,
  onPress,
}: {
  finding: ClaimFinding;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const {source, claim} = finding;
  const {textBefore, phrase, textAfter} = getClaimContext(source.text, claim);
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={onPress}
      style={styles.item}>
      <View style={styles.itemContent}>
        <View style={styles.categoryRow}>
          <AppText
            variant="captionStrong"
            color={palette.warning}
            style={styles.category}>
            {[source.label, t(`claimCategories.${claim.category}.name`)]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          <AppIcon name="pencil-outline" size={18} />
        </View>
        <AppText>
          {textBefore}
          <AppText
            variant="bodyStrong"
            color={palette.warning}
            style={styles.phrase}>
            {phrase}
          </AppText>
          {textAfter}
        </AppText>
        <AppText variant="caption" isMuted>
          {t(`claimCategories.${claim.category}.reason`)}
        </AppText>
        <AppText variant="caption" color={palette.success}>
          {t(`claimCategories.${claim.category}.suggestion`)}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const useStyles = createStylesHook(palette => ({
  item: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.border,
  },
  itemContent: {padding: SPACING.md, gap: 6},
  categoryRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  category: {flex: 1},
  phrase: {backgroundColor: palette.warningContainer},
}));
