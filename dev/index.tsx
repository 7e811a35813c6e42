import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '@theme/theme';

import App from '../App';
import { createPreviewDependencies } from './standIns/previewDependencies';

const MAX_TABLET_WIDTH = 1024;

const dependencies = createPreviewDependencies(new URLSearchParams(window.location.search));

/** The app in a browser. A window wider than a tablet shows it in a phone-width column. */
function Preview(): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.window}>
      <View style={[styles.column, width > MAX_TABLET_WIDTH && styles.phoneColumn]}>
        <App dependencies={dependencies} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.text },
  column: { flex: 1, width: '100%', overflow: 'hidden' },
  phoneColumn: { width: 390 },
});

registerRootComponent(Preview);
