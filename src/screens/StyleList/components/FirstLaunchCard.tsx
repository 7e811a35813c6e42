import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import NestedOutlines from '@components/pattern/NestedOutlines';
import PatternSpace from '@components/pattern/PatternSpace';
import PieceAnnotations from '@components/pattern/PieceAnnotations';
import PointDots from '@components/pattern/PointDots';
import StaticCanvas from '@components/pattern/StaticCanvas';
import Button from '@components/shared/Button';
import MessageCard from '@components/shared/MessageCard';
import { useOpenExample } from '@components/style/useOpenExample';
import { listNestSteps } from '@services/grading/steps';
import { computePieceBounds } from '@services/nest/pieceDrawing';
import { loadExampleStyle } from '@services/styleFile/example';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

interface Props {
  onNewStyle(): void;
}

/** The height of the header, the text and the buttons, which the artwork must leave on screen. */
const RESERVED_HEIGHT = 420;

export default function FirstLaunchCard({ onNewStyle }: Props): ReactElement {
  const openExample = useOpenExample();
  const { height: windowHeight } = useWindowDimensions();
  const [{ pieces, sizes }] = useState(loadExampleStyle);
  const [, piece] = pieces;
  const steps = listNestSteps(sizes);

  const artwork = (
    <StaticCanvas
      hasGrid
      contentBounds={computePieceBounds(piece, steps, 'sew')}
      padding={spacing.lg}
      style={{ height: Math.min(windowHeight * 0.42, windowHeight - RESERVED_HEIGHT) }}
      renderContent={(viewport) => (
        <PatternSpace viewport={viewport}>
          <NestedOutlines piece={piece} steps={steps} pixelsPerMm={viewport.pixelsPerMm} />
          <PieceAnnotations piece={piece} pixelsPerMm={viewport.pixelsPerMm} />
          <PointDots positions={piece.points} pixelsPerMm={viewport.pixelsPerMm} />
        </PatternSpace>
      )}
    />
  );
  return (
    <ScrollView contentContainerStyle={layout.scrollContent}>
      <MessageCard
        artwork={artwork}
        title="No styles yet"
        message="Draw one size, say how each point moves, and see every size nested around it."
      >
        <Button label="New style" icon={Plus} onPress={onNewStyle} />
        <Button label="Open an example" icon={BookOpen} variant="secondary" onPress={openExample} />
      </MessageCard>
    </ScrollView>
  );
}
