import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import ExampleArtwork from '@components/pattern/ExampleArtwork';
import PieceSheet from '@components/piece/PieceSheet';
import Button from '@components/shared/buttons/Button';
import FloatingButton from '@components/shared/buttons/FloatingButton';
import SummaryTiles, { formatTileCount } from '@components/shared/content/SummaryTiles';
import Banner from '@components/shared/feedback/Banner';
import MessageCard from '@components/shared/feedback/MessageCard';
import SuggestedTabBanner from '@components/style/SuggestedTabBanner';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { findOutlineProblem } from '@services/audit/outlineCheck';
import { BASE_STEP } from '@services/grading/steps';
import { LIMIT_MESSAGES, MAX_COUNT } from '@services/validation/limits';
import { layout } from '@theme/layout';
import { sumBy } from '@utils/arrays';

import PieceCard from './components/PieceCard';

export default function PiecesScreen(): ReactElement {
  const { pieces } = useStyleTree();
  const openOverlay = useOpenOverlay();
  const addButtonProps = {
    label: 'Add piece',
    icon: Plus,
    onPress: () => openOverlay(<PieceSheet />),
  };

  if (pieces.length === 0) {
    return (
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <MessageCard
          artwork={<ExampleArtwork pieceName="Bodice front" isGraded={false} />}
          title="No pieces yet"
          message="Add a piece such as a front or a sleeve, then draw its outline in your base size."
        >
          <Button {...addButtonProps} />
        </MessageCard>
      </ScrollView>
    );
  }

  const isAtLimit = pieces.length >= MAX_COUNT.piecesPerStyle;
  const pointCount = sumBy(pieces, (piece) => piece.points.length);
  const closedCount = pieces.filter((piece) => !findOutlineProblem(piece, BASE_STEP)).length;
  const header = (
    <View style={layout.stack}>
      <SummaryTiles
        tiles={[
          { icon: Shapes, tone: 'primary', ...formatTileCount(pieces.length, 'Piece') },
          { icon: CircleDot, tone: 'violet', ...formatTileCount(pointCount, 'Point') },
          {
            icon: CircleCheck,
            tone: closedCount === pieces.length ? 'success' : 'warning',
            value: `${closedCount} of ${pieces.length}`,
            label: 'Closed',
          },
        ]}
      />
      {isAtLimit && <Banner tone="primary" message={LIMIT_MESSAGES.piecesPerStyle} />}
      {closedCount > 0 && <SuggestedTabBanner />}
    </View>
  );
  return (
    <>
      <FlatList
        data={pieces}
        renderItem={({ item }) => <PieceCard piece={item} />}
        ListHeaderComponent={header}
        initialNumToRender={7}
        windowSize={3}
        contentContainerStyle={[layout.scrollContent, layout.aboveFloatingButton]}
      />
      {!isAtLimit && <FloatingButton {...addButtonProps} />}
    </>
  );
}
