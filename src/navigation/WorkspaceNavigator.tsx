import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WorkspaceTabParamList } from '@app-types/navigation';
import Screen from '@components/shared/screen/Screen';
import AuditScreen from '@screens/Audit/AuditScreen';
import NestScreen from '@screens/Nest/NestScreen';
import PiecesScreen from '@screens/Pieces/PiecesScreen';
import RulesScreen from '@screens/Rules/RulesScreen';
import SizesScreen from '@screens/Sizes/SizesScreen';
import { layout } from '@theme/layout';

import OpenStyleScene from './OpenStyleScene';
import WorkspaceHeader from './WorkspaceHeader';
import WorkspaceTabBar from './WorkspaceTabBar';

const Tab = createBottomTabNavigator<WorkspaceTabParamList>();

export default function WorkspaceNavigator(): ReactElement {
  return (
    <Screen isEdgeToEdge>
      <OpenStyleScene>
        <WorkspaceHeader />
      </OpenStyleScene>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, lazy: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => <WorkspaceTabBar {...props} />}
      >
        <Tab.Screen name="Pieces" component={PiecesScreen} />
        <Tab.Screen name="Rules" component={RulesScreen} />
        <Tab.Screen name="Sizes" component={SizesScreen} />
        <Tab.Screen name="Nest" component={NestScreen} />
        <Tab.Screen name="Audit" component={AuditScreen} />
      </Tab.Navigator>
    </Screen>
  );
}

/**
 * Tabs are transparent over one backdrop, so a tab that is not selected must hide itself. It mounts
 * in a background render after the first tab has painted, so that a tap only has to reveal it.
 */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index].key === key);
  const hasFirstTabPainted = useDeferredValue(true, false);
  return (
    <View style={[layout.contentColumn, styles.scene, !isSelected && styles.hidden]}>
      {(isSelected || hasFirstTabPainted) && <OpenStyleScene>{children}</OpenStyleScene>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The navigator toggles pointer events on each switch; the content need not inherit that.
  scene: { pointerEvents: 'auto' },
  hidden: { opacity: 0 },
});
