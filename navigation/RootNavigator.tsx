import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState, type ReactElement} from 'react';
import {useTheme} from 'react-native-paper';
import {useAppStore} from '../lib/store/hooks';
import {selectNeedsOnboarding} from '../lib/store/selectors';
import {AboutScreen} from '../screens/about/AboutScreen';
import {BackupScreen} from '../screens/backup/BackupScreen';
import {BlockEditorScreen} from '../screens/blockEditor/BlockEditorScreen';
import {BrandBlocksScreen} from '../screens/brandBlocks/BrandBlocksScreen';
import {BrandSetupScreen} from '../screens/brandSetup/BrandSetupScreen';
import {CardEditorScreen} from '../screens/cardEditor/CardEditorScreen';
import {CardPreviewScreen} from '../screens/cardPreview/CardPreviewScreen';
import {CreateScreen} from '../screens/create/CreateScreen';
import {GenerateTopicsScreen} from '../screens/generateTopics/GenerateTopicsScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {PasteAnswerScreen} from '../screens/pasteAnswer/PasteAnswerScreen';
import {ResultScreen} from '../screens/result/ResultScreen';
import {TopicEditorScreen} from '../screens/topicEditor/TopicEditorScreen';
import type {AppTheme} from '../styles/theme';
import {renderAfterBankLoad} from './BankLoadingLayout';
import type {RootParamList} from './routeTypes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator({
  onRouteChange,
}: {
  onRouteChange: (routeName: string | undefined) => void;
}): ReactElement {
  const {store, services} = useAppStore();
  const theme = useTheme<AppTheme>();
  const navigationRef = useNavigationContainerRef<RootParamList>();
  const [needsOnboarding] = useState(() =>
    selectNeedsOnboarding(store.getState()),
  );

  useEffect(
    () =>
      services.reminder.addPressListener(() =>
        navigationRef.dispatch(StackActions.popTo('Tabs', {screen: 'Home'})),
      ),
    [navigationRef, services],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      documentTitle={{enabled: false}}
      onStateChange={() =>
        onRouteChange(navigationRef.getCurrentRoute()?.name)
      }>
      <Stack.Navigator
        initialRouteName={needsOnboarding ? 'Onboarding' : 'Tabs'}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="BrandSetup" component={BrandSetupScreen} />
        <Stack.Screen name="BrandBlocks" component={BrandBlocksScreen} />
        <Stack.Screen name="Create" component={CreateScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="CardPreview" component={CardPreviewScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        {/* A native modal would cover the frame's dialogs, notices and ad slot on iOS. */}
        <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
          <Stack.Screen name="BlockEditor" component={BlockEditorScreen} />
          <Stack.Screen
            name="TopicEditor"
            component={TopicEditorScreen}
            layout={renderAfterBankLoad}
          />
          <Stack.Screen
            name="GenerateTopics"
            component={GenerateTopicsScreen}
            layout={renderAfterBankLoad}
          />
          <Stack.Screen name="PasteAnswer" component={PasteAnswerScreen} />
          <Stack.Screen name="CardEditor" component={CardEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
