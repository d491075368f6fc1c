import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {createStylesHook, usePalette} from '../../styles/theme';
import {RADII, SIZES, SPACING} from '../../styles/tokens';
import {AppIcon} from '../AppIcon';
import {AppText} from '../AppText';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {ClaimDialog} from './ClaimDialog';
import {
  findSourceClaims,
  type ClaimFinding,
  type ClaimSource,
} from './claimSources';

const TYPING_PAUSE_MS = 400;

/** Counts the claims in sources, once typing pauses, and opens their list. */
export function ClaimNotice({
  sources,
}: {
  sources: ClaimSource[];
}): ReactElement | null {
  const [checkedSources, setCheckedSources] = useState(sources);

  useEffect(() => {
    const timeout = setTimeout(
      () => setCheckedSources(sources),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timeout);
  }, [sources]);

  const findings = useMemo(
    () => findSourceClaims(checkedSources),
    [checkedSources],
  );
  const [firstFinding] = findings;
  return firstFinding ? (
    <ClaimSummary
      sources={sources}
      firstFinding={firstFinding}
      findingCount={findings.length}
    />
  ) : null;
}

interface ClaimSummaryProps {
  sources: ClaimSource[];
  firstFinding: ClaimFinding;
  findingCount: number;
}

/** Holds the dialog's state, so that it resets when the last claim is gone. */
function ClaimSummary({
  sources,
  firstFinding,
  findingCount,
}: ClaimSummaryProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const summary = t('claims.count', {count: findingCount});
  useAnnouncement(summary);

  const phrase = firstFinding.source.text.slice(
    firstFinding.claim.startIndex,
    firstFinding.claim.endIndex,
  );
  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${summary}: ${phrase}`}
        aria-live="polite"
        onPress={() => setIsDialogOpen(true)}
        style={styles.notice}>
        <View style={styles.content}>
          <AppIcon name="alert-outline" size={18} color={palette.warning} />
          <AppText
            variant="captionStrong"
            color={palette.warning}
            numberOfLines={2}
            style={styles.text}>
            {`${summary}: `}
            <AppText
              variant="caption"
              color={palette.warning}>{`“${phrase}”`}</AppText>
          </AppText>
          <AppIcon name="chevron-right" size={20} color={palette.warning} />
        </View>
      </TouchableRipple>
      {isDialogOpen && (
        <ClaimDialog sources={sources} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook(palette => ({
  notice: {
    borderRadius: RADII.control,
    backgroundColor: palette.warningContainer,
  },
  content: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: {flex: 1},
}));
