import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Layers from 'lucide-react-native/icons/layers';
import Move from 'lucide-react-native/icons/move';
import Ruler from 'lucide-react-native/icons/ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WorkspaceTabParamList } from '@app-types/navigation';
import Text from '@components/shared/Text';
import Touchable from '@components/shared/Touchable';
import { layout } from '@theme/layout';
import { colors, dimensions, radius, spacing } from '@theme/theme';

const TABS: readonly { name: keyof WorkspaceTabParamList; label: string; icon: LucideIcon }[] = [
  { name: 'Pieces', label: 'Pieces', icon: Shapes },
  { name: 'Rules', label: 'Rules', icon: Move },
  { name: 'Sizes', label: 'Sizes', icon: Ruler },
  { name: 'Nest', label: 'Nest', icon: Layers },
  { name: 'Audit', label: 'Audit & Export', icon: ClipboardCheck },
];

/** Unlike the stock bar, it widens a tab whose label is long instead of truncating the label. */
export default function WorkspaceTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View style={[layout.topDivider, styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon: Icon }) => {
          const isSelected = state.routes[state.index].name === name;
          const color = isSelected ? 'primary' : 'mutedText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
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
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', backgroundColor: colors.card },
  tabs: {
    width: '100%',
    maxWidth: dimensions.maxContentWidth,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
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
