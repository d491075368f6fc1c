import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppBar} from '../../components/AppBar';
import {CardThumbnail} from '../../components/CardThumbnail';
import {FormScrollView} from '../../components/FormScrollView';
import {useCardContents} from '../../components/hooks/useCardContents';
import {useContentWidth} from '../../components/hooks/useContentWidth';
import {useShareRunner} from '../../components/hooks/useShareRunner';
import {Notice} from '../../components/Notice';
import {Panel} from '../../components/Panel';
import {ProgressStatus} from '../../components/ProgressStatus';
import {ScreenLayout} from '../../components/ScreenLayout';
import {
  getCardWarning,
  getExportContents,
  isCardEmpty,
} from '../../lib/domain/cards/cardContents';
import type {CardContent} from '../../lib/domain/cards/cardLayout';
import {useAppState, useServices} from '../../lib/store/hooks';
import type {RootScreenProps} from '../../navigation/routeTypes';
import {useMarkUsedAction} from '../../navigation/useMarkUsedAction';
import {useCardExport} from './useCardExport';
import {useGalleryButton} from './useGalleryButton';

export function CardPreviewScreen({
  navigation,
  route,
}: RootScreenProps<'CardPreview'>): ReactElement {
  const {t} = useTranslation();
  const {topicId} = route.params;
  const {sharing} = useServices();
  const runShare = useShareRunner();
  const markUsedAction = useMarkUsedAction(topicId);
  const contentWidth = useContentWidth();
  const themeIndex = useAppState(state => state.settings.cardTheme);
  const currentContents = useCardContents(topicId);
  // An answer that arrives during the export must not mix into the images.
  const [contents] = useState(currentContents);
  const exportContents = useMemo(() => getExportContents(contents), [contents]);
  const {status, imageUris, captureStage, retryExport} = useCardExport(
    exportContents,
    themeIndex,
    shareImages,
  );
  const galleryButton = useGalleryButton(imageUris, status === 'done');

  function shareImages(uris: string[]): void {
    if (navigation.isFocused()) {
      runShare(() => sharing.shareImages(uris));
    }
  }

  const skippedCards = listPageNumbers(contents.filter(isCardEmpty));
  const truncatedCards = listPageNumbers(
    exportContents.filter(content => getCardWarning(content) === 'truncated'),
  );
  const count = exportContents.length;

  return (
    <ScreenLayout
      header={<AppBar title={t('preview.title')} action={markUsedAction} />}
      buttons={[
        galleryButton,
        {
          label: t('common.share'),
          icon: 'share-variant-outline',
          isDisabled: status !== 'done',
          onPress: () => shareImages(imageUris),
        },
      ]}>
      <FormScrollView>
        {status === 'running' && (
          <Panel>
            <ProgressStatus
              label={t('preview.progress', {
                cardIndex: imageUris.length + 1,
                cardCount: count,
              })}
              fraction={imageUris.length / count}
            />
          </Panel>
        )}
        {status === 'done' && (
          <Notice tone="success" message={t('preview.done', {count})} />
        )}
        {status === 'failed' && (
          <Notice
            tone="error"
            message={t('preview.failed')}
            actions={[{label: t('common.retry'), onPress: retryExport}]}
          />
        )}
        {skippedCards !== '' && (
          <Notice
            tone="info"
            message={t('preview.skipped', {cardIndexes: skippedCards})}
          />
        )}
        {truncatedCards !== '' && (
          <Notice
            tone="warning"
            message={t('preview.truncated', {cardIndexes: truncatedCards})}
          />
        )}
        {exportContents.map(content => (
          <View
            key={content.pageNumber}
            accessible
            role="img"
            aria-label={[content.title, content.body].join(', ')}>
            <CardThumbnail
              content={content}
              themeIndex={themeIndex}
              size={contentWidth}
            />
          </View>
        ))}
      </FormScrollView>
      {captureStage}
    </ScreenLayout>
  );
}

function listPageNumbers(contents: CardContent[]): string {
  return contents.map(content => content.pageNumber).join(', ');
}
