import Move from 'lucide-react-native/icons/move';
import Ruler from 'lucide-react-native/icons/ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';

import type { StyleTree } from '@app-types/style';
import SummaryTiles from '@components/shared/content/SummaryTiles';
import { listPiecePoints, listPointsWithoutRule } from '@services/records/lookup';
import { sumBy } from '@utils/arrays';
import { formatInteger } from '@utils/text';

type Props = Pick<StyleTree, 'pieces' | 'sizes'>;

export default function ContentSummary({ pieces, sizes }: Props): ReactElement {
  const ruleCount = sumBy(
    pieces,
    (piece) => listPiecePoints(piece).length - listPointsWithoutRule(piece).length,
  );
  return (
    <SummaryTiles
      tiles={[
        { icon: Shapes, tone: 'primary', ...formatTileTexts(pieces.length, 'Piece') },
        { icon: Ruler, tone: 'violet', ...formatTileTexts(sizes.length, 'Size') },
        { icon: Move, tone: 'success', ...formatTileTexts(ruleCount, 'Rule') },
      ]}
    />
  );
}

function formatTileTexts(count: number, noun: string): { value: string; label: string } {
  return { value: formatInteger(count), label: count === 1 ? noun : `${noun}s` };
}
