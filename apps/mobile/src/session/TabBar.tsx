import {
  CountBadge,
  createStyles,
  Icon,
  type IconName,
  maxFontScale,
  playSelectionHaptic,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@varanda/ui';
import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HasTabBarContext } from '@/components/Screen';

export interface TabDefinition {
  /** The route file's name. */
  name: string;
  /** A route without a tab of its own, on which this tab is shown as selected. */
  childName?: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  count?: number;
}

interface TabBarProps {
  tabs: TabDefinition[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

function TabBar({ tabs, selectedName, onSelect }: TabBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {tabs.map((tab) => {
        const isSelected = tab.name === selectedName || tab.childName === selectedName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              playSelectionHaptic();
              onSelect(tab.name);
            }}
          >
            <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} color={color} />
            <Text
              variant={isSelected ? 'captionBold' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale.control}
            >
              {tab.label}
            </Text>
            <View style={styles.count}>
              <CountBadge count={tab.count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function AppTabs({ tabs, isBarHidden }: { tabs: TabDefinition[]; isBarHidden?: boolean }) {
  return (
    <HasTabBarContext value={!isBarHidden}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) =>
          !isBarHidden && (
            <TabBar
              tabs={tabs}
              selectedName={state.routes[state.index]?.name}
              onSelect={(name) => navigation.navigate(name)}
            />
          )
        }
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 128,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    alignItems: 'center',
    gap: 2,
  },
  count: { position: 'absolute', top: -spacing.xs, left: '54%' },
}));
