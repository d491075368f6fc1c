import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppIcon} from '../../components/AppIcon';
import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import type {Section} from '../../lib/domain/contentSets';
import {useActions, useAppState} from '../../lib/store/hooks';
import {SPACING} from '../../styles/tokens';

/** The accuracy warning, and what the user must know about the last answer. */
export function AnswerNotices({topicId}: {topicId: string}): ReactElement {
  const {t} = useTranslation();
  const actions = useActions();
  const report = useAppState(state => state.answerReports[topicId]);
  const isAnswerTruncated = useAppState(
    state => state.contentSets[topicId]?.isAnswerTruncated,
  );
  const hasPendingAnswer = useAppState(state =>
    Boolean(state.contentSets[topicId]?.pendingAnswerText),
  );

  function describeMissingSections(sections: Section[]): string {
    const cardIndexes = sections.filter(section => typeof section === 'number');
    return [
      sections.includes('blog') && t('result.missingSections.blog'),
      cardIndexes.length > 0 &&
        t('result.missingCards', {
          count: cardIndexes.length,
          cardIndexes: cardIndexes.join(', '),
        }),
      sections.includes('thread') && t('result.missingSections.thread'),
    ]
      .filter(Boolean)
      .join('\n');
  }

  const hasMissingSections =
    report !== undefined && report.missingSections.length > 0;
  return (
    <>
      <View style={styles.accuracyWarning}>
        <AppIcon name="information-outline" size={16} />
        <AppText variant="caption" isMuted style={styles.text}>
          {t('result.accuracyWarning')}
        </AppText>
      </View>
      {hasPendingAnswer && (
        <Notice
          tone="info"
          message={t('result.pendingAnswer')}
          actions={[
            {
              label: t('result.usePendingAnswer'),
              onPress: () => actions.applyPendingAnswer(topicId),
            },
            {
              label: t('result.keepMyText'),
              onPress: () => actions.setPendingAnswer(topicId, null),
            },
          ]}
        />
      )}
      {isAnswerTruncated && (
        <Notice
          tone="warning"
          message={t('result.truncated')}
          onDismiss={() => actions.dismissTruncationWarning(topicId)}
        />
      )}
      {report && (
        <Notice
          tone={hasMissingSections ? 'warning' : 'success'}
          message={
            hasMissingSections
              ? describeMissingSections(report.missingSections)
              : t('result.answerApplied')
          }
          actions={
            report.undoSnapshot
              ? [
                  {
                    label: t('common.undo'),
                    onPress: () => actions.undoAnswer(topicId),
                  },
                ]
              : []
          }
          onDismiss={() => actions.dismissAnswerReport(topicId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  accuracyWarning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
  },
  text: {flex: 1},
});
