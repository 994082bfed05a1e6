import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RunBanner } from '../features/run/RunBanner';
import { colors, radii, spacing } from '../theme/tokens';
import { commonStyles } from '../ui/commonStyles';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'timer', unselected: 'timer-outline' },
  Library: { selected: 'albums', unselected: 'albums-outline' },
  Device: { selected: 'bluetooth', unselected: 'bluetooth-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View>
      <RunBanner />
      <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        <View role="tablist" style={[commonStyles.contentColumn, styles.tabs]}>
          {state.routes.map(({ key, name }, routeIndex) => {
            const isSelected = routeIndex === state.index;
            const icons = TAB_ICONS[name as keyof TabRoutes];
            const color = isSelected ? colors.accent : colors.secondaryText;
            return (
              <Touchable
                key={key}
                role="tab"
                aria-label={name}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon name={isSelected ? icons.selected : icons.unselected} color={color} />
                <Text isCompact variant="caption" color={color}>
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tabs: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
    borderRadius: radii.control,
  },
  selectedTab: { backgroundColor: colors.accentFill },
});
