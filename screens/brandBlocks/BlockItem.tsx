import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {AppSwitch} from '../../components/AppSwitch';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {RowPanel} from '../../components/Panel';
import {countPostsUntilDue} from '../../lib/domain/brandBlocks';
import {useActions} from '../../lib/store/hooks';
import {SPACING} from '../../styles/tokens';
import type {BrandBlock} from '../../types/model';

export function BlockItem({
  block,
  onPress,
}: {
  block: BrandBlock;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {updateBlock} = useActions();
  const postCount = countPostsUntilDue(block);
  const dueText =
    postCount === 1
      ? t('blocks.dueNext')
      : t('blocks.dueLater', {count: postCount});
  return (
    <RowPanel>
      <View style={styles.row}>
        <TouchableRipple role="button" onPress={onPress} style={styles.main}>
          <View style={styles.content}>
            <AppText isMuted={!block.enabled}>{block.text}</AppText>
            <View style={styles.details}>
              <Badge
                tone="info"
                label={t(`blocks.frequencies.${block.frequency}`)}
              />
              <AppText variant="caption" isMuted>
                {block.enabled ? dueText : t('blocks.paused')}
              </AppText>
            </View>
          </View>
        </TouchableRipple>
        <View style={styles.switch}>
          <AppSwitch
            label={`${t('blocks.enable')}: ${block.text}`}
            isOn={block.enabled}
            onChange={enabled => updateBlock(block.id, {enabled})}
          />
        </View>
      </View>
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  main: {flex: 1},
  content: {gap: 10, padding: SPACING.lg},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  switch: {paddingTop: SPACING.lg, paddingRight: SPACING.lg},
});
