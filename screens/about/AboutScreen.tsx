import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import licenses from '../../assets/licenses.json';
import licenseTexts from '../../assets/licenseTexts.json';
import {AppBar} from '../../components/AppBar';
import {AppDialog} from '../../components/AppDialog';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {PanelListItem, RowPanel} from '../../components/Panel';
import {ScreenLayout} from '../../components/ScreenLayout';
import {SectionHeading} from '../../components/SectionHeading';
import {version} from '../../package.json';
import {SPACING} from '../../styles/tokens';

type License = (typeof licenses)[number];

const LICENSE_TEXTS: Record<string, string> = licenseTexts;

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  const closeLicense = (): void => setOpenLicense(null);
  return (
    <ScreenLayout header={<AppBar title={t('about.title')} />}>
      <FlatList
        data={licenses}
        keyExtractor={license => license.name}
        contentContainerStyle={styles.content}
        ListHeaderComponent={AboutHeader}
        renderItem={({item, index}) => (
          <PanelListItem
            isFirst={index === 0}
            isLast={index === licenses.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setOpenLicense(item)}
            />
          </PanelListItem>
        )}
      />
      {openLicense && (
        <AppDialog
          title={openLicense.name}
          message={openLicense.copyright}
          onDismiss={closeLicense}
          buttons={[
            {label: t('common.close'), variant: 'tonal', onPress: closeLicense},
          ]}>
          <AppText variant="caption" style={styles.licenseText}>
            {LICENSE_TEXTS[openLicense.license]}
          </AppText>
        </AppDialog>
      )}
    </ScreenLayout>
  );
}

function AboutHeader(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <View>
        <SectionHeading variant="title" title={t('common.appName')} />
        <AppText isMuted>{t('about.version', {version})}</AppText>
      </View>
      <SectionHeading title={t('about.privacy')} />
      <RowPanel>
        <ListRow
          icon="cellphone-lock"
          title={t('onboarding.storageTitle')}
          subtitle={t('about.storageMessage')}
        />
        <ListRow
          icon="creation-outline"
          title={t('about.aiTitle')}
          subtitle={t('about.aiMessage')}
        />
        <ListRow
          icon="trash-can-outline"
          title={t('about.deletionTitle')}
          subtitle={t('about.deletionMessage')}
        />
      </RowPanel>
      <SectionHeading title={t('about.licenses')} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen},
  header: {gap: SPACING.lg, paddingBottom: SPACING.md},
  licenseText: {paddingHorizontal: SPACING.lg},
});
