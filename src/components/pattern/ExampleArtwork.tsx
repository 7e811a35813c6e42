import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { BASE_STEP, listNestSteps } from '@services/grading/steps';
import { computePieceBounds } from '@services/nest/pieceDrawing';
import { loadExampleStyle } from '@services/styleFile/example';
import { spacing } from '@theme/theme';

import NestedOutlines from './NestedOutlines';
import PatternSpace from './PatternSpace';
import PieceAnnotations from './PieceAnnotations';
import PointDots from './PointDots';
import StaticCanvas from './StaticCanvas';

interface Props {
  pieceName: 'Bodice front' | 'Bodice back' | 'Sleeve';
  isGraded: boolean;
}

/** The height of the header, the text and the buttons, which the artwork must leave on screen. */
const RESERVED_HEIGHT = 430;
const MAX_HEIGHT_FRACTION = 0.42;

/** A piece of the bundled example, as the illustration of an empty state. */
export default function ExampleArtwork({ pieceName, isGraded }: Props): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const [{ pieces, sizes }] = useState(loadExampleStyle);
  const [piece] = pieces.filter(({ name }) => name === pieceName);
  const steps = isGraded ? listNestSteps(sizes) : [BASE_STEP];

  return (
    <StaticCanvas
      hasGrid
      contentBounds={computePieceBounds(piece, steps, 'sew')}
      padding={spacing.lg}
      style={{
        height: Math.min(windowHeight * MAX_HEIGHT_FRACTION, windowHeight - RESERVED_HEIGHT),
      }}
      renderContent={(viewport) => {
        const { pixelsPerMm } = viewport;
        const lineWeight = Math.min(1, 0.3 + pixelsPerMm);
        return (
          <PatternSpace viewport={viewport}>
            <NestedOutlines
              piece={piece}
              steps={steps}
              pixelsPerMm={pixelsPerMm}
              strokeWidth={1.2 * lineWeight}
            />
            <PieceAnnotations piece={piece} pixelsPerMm={pixelsPerMm} />
            <PointDots
              positions={piece.points}
              pixelsPerMm={pixelsPerMm}
              radius={3.5 * lineWeight}
            />
          </PatternSpace>
        );
      }}
    />
  );
}
