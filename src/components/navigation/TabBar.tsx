import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';

import { Text, Touchable } from '@/components/common';
import { typography, useTheme } from '@/theme/theme';
import { formatBadgeCount } from '@/utils/badges';

const BADGE_SIZE = 18;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      className="flex-row border-t border-outlineVariant bg-surface pt-1.5"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const isFocused = state.index === index;
        const color = isFocused ? 'primary' : 'onSurfaceVariant';

        function openTab() {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
            aria-selected={isFocused}
            // The label barely grows, so iOS enlarges it on a long press instead.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={openTab}
            className="flex-1 items-center gap-0.5">
            <View
              className="h-[30px] w-14 items-center justify-center rounded-full"
              style={{ backgroundColor: isFocused ? colors.primaryContainer : colors.surface }}>
              {tabBarIcon?.({ focused: isFocused, color: colors[color], size: 22 })}
              {tabBarBadge ? (
                <Badge
                  size={BADGE_SIZE}
                  maxFontSizeMultiplier={1}
                  style={{
                    position: 'absolute',
                    top: -3,
                    left: 34,
                    fontFamily: typography.title.fontFamily,
                    fontSize: 11,
                    // Paper divides its own value by the font scale, although the text is not scaled.
                    lineHeight: BADGE_SIZE,
                    color: colors.onPrimary,
                  }}>
                  {formatBadgeCount(Number(tabBarBadge))}
                </Badge>
              ) : null}
            </View>
            <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
