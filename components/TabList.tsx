import type {ReactElement} from 'react';
import {Platform, View, type ViewProps} from 'react-native';

/**
 * The container of a row of tabs. iOS has no trait for the roles "tab" and
 * "tablist": VoiceOver recognizes tabs by the "tabbar" trait of their native parent.
 */
export function TabList(props: ViewProps): ReactElement {
  const roleProps: ViewProps =
    Platform.OS === 'ios' ? {accessibilityRole: 'tabbar'} : {role: 'tablist'};
  return <View collapsable={false} {...roleProps} {...props} />;
}
