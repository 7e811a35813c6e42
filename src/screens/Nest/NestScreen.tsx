import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import ExampleArtwork from '@components/pattern/ExampleArtwork';
import SizeLegend from '@components/pattern/SizeLegend';
import NoPointsMessage from '@components/piece/NoPointsMessage';
import PieceFilter from '@components/piece/PieceFilter';
import Button from '@components/shared/buttons/Button';
import IconButton from '@components/shared/buttons/IconButton';
import Banner from '@components/shared/feedback/Banner';
import SizeSheet from '@components/size/SizeSheet';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { findBaseSize } from '@services/grading/steps';
import { layout } from '@theme/layout';
import { toggleItem } from '@utils/arrays';

import NestCanvas from './components/NestCanvas';
import NestOptionsSheet from './components/NestOptionsSheet';
import { createNestViewStore } from './nestViewStore';

export default function NestScreen(): ReactElement {
  const { pieces, sizes } = useStyleTree();
  const openOverlay = useOpenOverlay();
  const [viewStore] = useState(createNestViewStore);
  const { pieceId, hiddenSizeIds } = useStore(viewStore);
  const [canvasSize, handleCanvasLayout] = useMeasuredSize();

  if (pieces.every((piece) => piece.points.length === 0)) {
    return (
      <NoPointsMessage
        artwork={<ExampleArtwork pieceName="Sleeve" isGraded />}
        title="Nothing to nest yet"
        message="Draw a piece, add sizes and give its points rules. Every size then appears here in its own color."
      />
    );
  }

  return (
    <View style={[layout.fill, layout.toolbar]}>
      <View style={layout.row}>
        <PieceFilter pieceId={pieceId} onChange={(id) => viewStore.setState({ pieceId: id })} />
        <IconButton
          icon={SlidersHorizontal}
          label="View options"
          onPress={() => openOverlay(<NestOptionsSheet viewStore={viewStore} />)}
        />
      </View>
      <View testID="nest-area" onLayout={handleCanvasLayout} style={layout.fill}>
        <NestCanvas viewStore={viewStore} size={canvasSize} />
      </View>
      {findBaseSize(sizes) ? (
        <SizeLegend
          sizes={sizes}
          isSelected={({ id }) => !hiddenSizeIds.has(id)}
          onPress={({ id }) => viewStore.setState({ hiddenSizeIds: toggleItem(hiddenSizeIds, id) })}
        />
      ) : (
        <Banner
          message="No base size at step 0"
          action={
            <Button label="Add size" variant="link" onPress={() => openOverlay(<SizeSheet />)} />
          }
        />
      )}
    </View>
  );
}
