import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParamList } from '@app-types/navigation';
import DoubleTapGuard from '@components/shared/overlays/DoubleTapGuard';
import CompareScreen from '@screens/Compare/CompareScreen';
import ImportScreen from '@screens/Import/ImportScreen';
import PieceEditorScreen from '@screens/PieceEditor/PieceEditorScreen';
import SettingsScreen from '@screens/Settings/SettingsScreen';
import StyleListScreen from '@screens/StyleList/StyleListScreen';

import OpenStyleScene from './OpenStyleScene';
import WorkspaceNavigator from './WorkspaceNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The iOS swipe-back gesture would compete with panning a canvas. */
const CANVAS_SCREEN_OPTIONS = { gestureEnabled: false };

export default function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ children, state }) => (
        <>
          {children}
          <DoubleTapGuard key={state.routes[state.index].key} />
        </>
      )}
    >
      <Stack.Screen name="StyleList" component={StyleListScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen
        name="Workspace"
        component={WorkspaceNavigator}
        options={CANVAS_SCREEN_OPTIONS}
      />
      <Stack.Screen
        name="PieceEditor"
        component={PieceEditorScreen}
        options={CANVAS_SCREEN_OPTIONS}
        layout={({ children }) => <OpenStyleScene>{children}</OpenStyleScene>}
      />
      <Stack.Screen name="Compare" component={CompareScreen} options={CANVAS_SCREEN_OPTIONS} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  );
}
