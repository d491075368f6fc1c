import type {MaterialTopTabBarProps} from '@react-navigation/material-top-tabs';
import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {createStylesHook, usePalette} from '../styles/theme';
import {COMPACT_FONT_SCALE_LIMIT, SIZES} from '../styles/tokens';
import {AppText} from './AppText';
import {TabList} from './TabList';

export function renderTopTabBar(props: MaterialTopTabBarProps): ReactElement {
  return <TopTabBar {...props} />;
}

function TopTabBar({
  state,
  descriptors,
  navigation,
}: MaterialTopTabBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TabList style={styles.bar}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const title = descriptors[route.key]?.options.title;
        return (
          <TouchableRipple
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => {
              Keyboard.dismiss();
              navigation.navigate(route.name);
            }}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <AppText
              variant="bodyStrong"
              color={isSelected ? palette.primary : palette.mutedText}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {title}
            </AppText>
          </TouchableRipple>
        );
      })}
    </TabList>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  tab: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: {borderBottomColor: palette.primary},
}));
