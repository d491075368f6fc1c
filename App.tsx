import {useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppShell} from './components/shell/AppShell';
import {createAppStore} from './lib/store/createAppStore';
import {AppStoreContext} from './lib/store/hooks';
import {createI18n} from './locales/createI18n';
import {DARK_THEME, LIGHT_THEME} from './styles/theme';
import type {Services} from './types/services';

export default function App({services}: {services: Services}): ReactElement {
  const [i18n] = useState(() => createI18n(services.getLanguage()));
  const [appStore] = useState(() => createAppStore(services, i18n));
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AppStoreContext value={appStore}>
            <PaperProvider theme={theme}>
              <StatusBar
                barStyle={theme.dark ? 'light-content' : 'dark-content'}
              />
              <AppShell />
            </PaperProvider>
          </AppStoreContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
