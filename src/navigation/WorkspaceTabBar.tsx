import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Layers from 'lucide-react-native/icons/layers';
import Move from 'lucide-react-native/icons/move';
import Ruler from 'lucide-react-native/icons/ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { WorkspaceTabParamList } from '@app-types/navigation';
import Touchable from '@components/shared/buttons/Touchable';
import Text from '@components/shared/content/Text';
import { layout } from '@theme/layout';
import { colors, radius, spacing } from '@theme/theme';

interface Tab {
  name: keyof WorkspaceTabParamList;
  label: string;
  icon: LucideIcon;
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onSelect(name: Tab['name']): void;
}

const TABS: readonly Tab[] = [
  { name: 'Pieces', label: 'Pieces', icon: Shapes },
  { name: 'Rules', label: 'Rules', icon: Move },
  { name: 'Sizes', label: 'Sizes', icon: Ruler },
  { name: 'Nest', label: 'Nest', icon: Layers },
  { name: 'Audit', label: 'Audit & Export', icon: ClipboardCheck },
];

/** iOS has no accessibility trait for a tab. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike the stock bar, it widens a tab whose label is long instead of truncating the label. */
export default function WorkspaceTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View style={[layout.bottomBar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.contentWidth, styles.tabs]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={state.routes[state.index].name === tab.name}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const TabButton = memo(function TabButton({
  tab: { name, label, icon: Icon },
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const color = isSelected ? 'primary' : 'mutedText';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        <Icon size={21} color={colors[color]} />
      </View>
      <Text variant="footnote" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flexGrow: 1, alignItems: 'center', gap: 1, paddingVertical: 6 },
  iconPill: {
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selectedIconPill: { backgroundColor: colors.primaryTint },
  label: { fontSize: 11 },
});
