import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@components/shared/buttons/IconButton';
import { spacing } from '@theme/theme';

interface Props {
  direction: 'row' | 'column';
  onZoom(factor: number): void;
  onFit(): void;
}

const ZOOM_FACTOR = 1.6;

export default function ZoomButtons({ direction, onZoom, onFit }: Props): ReactElement {
  return (
    <View style={[styles.buttons, { flexDirection: direction }]}>
      <IconButton icon={ZoomIn} label="Zoom in" onPress={() => onZoom(ZOOM_FACTOR)} />
      <IconButton icon={ZoomOut} label="Zoom out" onPress={() => onZoom(1 / ZOOM_FACTOR)} />
      <IconButton icon={Scan} label="Fit to view" onPress={onFit} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: 6 },
});
