import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Feather from 'lucide-react-native/icons/feather';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { renderScreenLayout } from './screen-layout';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { spacing } from '../ui/tokens';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', title: 'Dashboard', icon: Sunrise },
  { name: 'bible', title: 'Bible', icon: BookOpen },
  { name: 'journal', title: 'Journal', icon: Feather },
  { name: 'plan', title: 'Plan', icon: ListChecks },
];

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
        ],
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                icon={icon}
                size={24}
                strokeWidth={focused ? 2 : 1.75}
                color={focused ? 'primary' : 'textSecondary'}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                isCompact
                weight={focused ? 'semibold' : 'medium'}
                color={focused ? 'primary' : 'textSecondary'}
                style={styles.label}
              >
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: spacing.xs / 2, elevation: 0 },
  label: { fontSize: 11, lineHeight: 14 },
});
