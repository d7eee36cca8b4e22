import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flag from 'lucide-react-native/icons/flag';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  applyOpacity,
  createStyleHook,
  MAX_CONTENT_WIDTH,
  RADIUS,
  TRANSITION_DURATION_MS,
  useTheme,
} from '@/theme';

import { DoubleTapGuard } from './DoubleTapGuard';
import { Icon } from './Icon';
import { PrimaryFill } from './PrimaryFill';
import { useBottomInset } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_BAR_HEIGHT = 72;
const CONTENT_GAP = 12;
const TIMING = { duration: TRANSITION_DURATION_MS };

const TABS = [
  { routeName: 'index', label: 'Timetable', icon: CalendarDays },
  { routeName: 'goals', label: 'Goals', icon: Flag },
  { routeName: 'collection', label: 'Collection', icon: Amphora },
  { routeName: 'overview', label: 'Overview', icon: ChartColumn },
  { routeName: 'settings', label: 'Settings', icon: Settings2 },
];

/** Returns the bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + CONTENT_GAP;
}

interface TabProps {
  routeName: string;
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onSelect: (routeName: string) => void;
}

const Tab = memo(function Tab({
  routeName,
  label,
  icon,
  isSelected,
  onSelect,
}: TabProps): ReactNode {
  const styles = useStyles();
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, TIMING),
    transform: [{ scale: withTiming(isSelected ? 1 : 0.6, TIMING) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(routeName)}
      style={styles.tab}
    >
      <View style={styles.icon}>
        <Animated.View style={[StyleSheet.absoluteFill, indicatorStyle]}>
          <PrimaryFill />
        </Animated.View>
        <Icon icon={icon} color={isSelected ? 'onPrimary' : 'onSurfaceVariant'} size={21} />
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'small'}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { backgroundEnd } = useTheme().colors;
  const isFocused = useIsFocused();
  const selectedRoute = state.routes[state.index];

  function selectTab(routeName: string): void {
    const target = navigation.getState().routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <LinearGradient
        colors={[applyOpacity(backgroundEnd, 0), backgroundEnd]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View role="tablist" style={styles.bar}>
        {TABS.map((tab) => (
          <Tab
            key={tab.routeName}
            {...tab}
            isSelected={tab.routeName === selectedRoute?.name}
            onSelect={selectTab}
          />
        ))}
      </View>
      {/* The tab bar appears where a closing form's Save button was. */}
      {isFocused && <DoubleTapGuard />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 12,
  },
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40 },
  label: { fontSize: 11, lineHeight: 14 },
}));
