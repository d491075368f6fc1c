import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {AppIcon, type IconName} from '../components/AppIcon';
import {AppText} from '../components/AppText';
import {useIsKeyboardVisible} from '../components/hooks/useIsKeyboardVisible';
import {TabList} from '../components/TabList';
import {createStylesHook, usePalette} from '../styles/theme';
import {COMPACT_FONT_SCALE_LIMIT, SPACING} from '../styles/tokens';
import type {TabParamList} from './routeTypes';

const TAB_ICONS: Record<
  keyof TabParamList,
  {selected: IconName; unselected: IconName}
> = {
  Home: {selected: 'home-variant', unselected: 'home-variant-outline'},
  TopicBank: {selected: 'lightbulb', unselected: 'lightbulb-outline'},
  Calendar: {selected: 'calendar-month', unselected: 'calendar-month-outline'},
  Settings: {selected: 'cog', unselected: 'cog-outline'},
};

export function BottomTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <TabList style={styles.bar}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? palette.primary : palette.mutedText;
        return (
          <TouchableRipple
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={styles.tabContent}>
              <AppIcon
                name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                size={24}
                color={color}
              />
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.label}>
                {t(`tabs.${name}`)}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </TabList>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.surface,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  tab: {flex: 1},
  tabContent: {alignItems: 'center', paddingVertical: SPACING.sm},
  label: {fontSize: 12, textAlign: 'center'},
}));
