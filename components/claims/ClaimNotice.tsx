import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {ClaimDialog} from './ClaimDialog';
import {
  findSourceClaims,
  type ClaimFinding,
  type ClaimSource,
} from './claimSources';
import {ClaimSummaryButton} from './ClaimSummaryButton';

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
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = useCallback(() => setIsDialogOpen(true), []);
  const {source, claim} = firstFinding;
  return (
    <>
      <ClaimSummaryButton
        phrase={source.text.slice(claim.startIndex, claim.endIndex)}
        findingCount={findingCount}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <ClaimDialog sources={sources} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
