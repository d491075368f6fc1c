import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {RowPanel} from '../../components/Panel';

/** What an in-app generation produces, and what it sends. */
export function OutputSummary({
  blockCount,
}: {
  blockCount: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <RowPanel>
        <ListRow
          icon="text-long"
          title={t('create.blogTitle')}
          subtitle={
            blockCount > 0
              ? t('create.blogWithBlocks', {count: blockCount})
              : t('create.blogCaption')
          }
        />
        <ListRow
          icon="view-grid-outline"
          title={t('create.cardsTitle')}
          subtitle={t('create.cardsCaption')}
        />
        <ListRow
          icon="at"
          title={t('create.threadTitle')}
          subtitle={t('create.threadCaption')}
        />
      </RowPanel>
      <AppText variant="caption" isMuted>
        {t('create.dataNotice')}
      </AppText>
    </>
  );
}
