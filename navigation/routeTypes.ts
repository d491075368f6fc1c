import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {TextRange} from '../components/hooks/useSelectionRequest';
import type {CardField} from '../lib/domain/cards/cardContents';
import type {Day} from '../lib/domain/schedule';

export type TopicBankParamList = {Ready: undefined; Used: undefined};

export type TabParamList = {
  Home: undefined;
  TopicBank: NavigatorScreenParams<TopicBankParamList> | undefined;
  Calendar: {day?: Day; range?: 'day' | 'month'} | undefined;
  Settings: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BrandSetup: {isRedirect: boolean} | undefined;
  BrandBlocks: undefined;
  BlockEditor: {blockId: string; selection?: TextRange} | undefined;
  TopicEditor: {topicId: string} | undefined;
  GenerateTopics: undefined;
  Create: {topicId: string};
  Result: {topicId: string};
  PasteAnswer: {topicId: string};
  CardEditor: {
    topicId: string;
    cardIndex: number;
    selection?: {field: CardField; range: TextRange};
  };
  CardPreview: {topicId: string};
  Backup: undefined;
  About: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;
