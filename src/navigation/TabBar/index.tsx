import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { use, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Scrim } from '@/components/Scrim';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing, useTheme } from '@/lib/theme';

import { BAR_HEIGHT, useStyles } from './style';

const PILL_TABS = [
  { name: 'Budget', icon: 'wallet' },
  { name: 'Tasks', icon: 'checkmark-circle' },
  { name: 'Meals', icon: 'restaurant' },
  { name: 'Learn', icon: 'book' },
  { name: 'More', icon: 'grid' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const currentName = state.routeNames[state.index];
  const isHomeSelected = currentName === 'Home';
  const paddingBottom = Math.max(insets.bottom - spacing.sm, spacing.sm);

  useLayoutEffect(() => reportHeight?.(BAR_HEIGHT + paddingBottom), [reportHeight, paddingBottom]);

  function getTabProps(name: string) {
    return {
      role: 'tab',
      'aria-label': name,
      'aria-selected': name === currentName,
      onPress: () => navigation.navigate(name),
    } as const;
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      <Scrim overhang={spacing.lg} fadeHeight={48} />
      <Touchable
        {...getTabProps('Home')}
        style={[styles.homeButton, isHomeSelected && styles.selectedHomeButton]}
      >
        <Icon
          name={isHomeSelected ? 'home' : 'home-outline'}
          size={23}
          color={isHomeSelected ? 'onAccent' : 'textSecondary'}
        />
      </Touchable>
      <View style={styles.pill}>
        <View style={styles.glass}>
          <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={styles.fill} />
          <View style={[styles.fill, styles.glassTint]} />
        </View>
        {PILL_TABS.map(({ name, icon }) => {
          const isSelected = name === currentName;
          const color = isSelected ? 'accentText' : 'textSecondary';
          return (
            <Touchable
              key={name}
              {...getTabProps(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={21} color={color} />
              <Text variant="micro" color={color} maxFontSizeMultiplier={1.1}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
