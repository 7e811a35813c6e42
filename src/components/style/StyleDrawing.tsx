import PenTool from 'lucide-react-native/icons/pen-tool';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import NestPreview, { MAX_PREVIEW_PIECE_COUNT } from '@components/pattern/NestPreview';
import IconCircle from '@components/shared/content/IconCircle';
import { useAppContext } from '@hooks/useAppContext';
import { layout } from '@theme/layout';
import { colors } from '@theme/theme';

interface Props {
  styleId: string;
  height: number;
  maxPieceCount?: number;
}

/** The first pieces of a stored style, read once on mount. Change its `key` to read them again. */
export default function StyleDrawing({
  styleId,
  height,
  maxPieceCount = MAX_PREVIEW_PIECE_COUNT,
}: Props): ReactElement {
  const { styleListStore } = useAppContext();
  const [{ pieces, sizes }] = useState(() =>
    styleListStore.getState().readStyle(styleId, maxPieceCount),
  );
  if (pieces.some((piece) => piece.points.length > 1))
    return <NestPreview pieces={pieces} sizes={sizes} height={height} />;
  return (
    <View style={[layout.centered, styles.blank, { height }]}>
      <IconCircle icon={PenTool} />
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { backgroundColor: colors.drawingArea },
});
