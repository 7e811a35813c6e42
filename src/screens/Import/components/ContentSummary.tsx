import Move from 'lucide-react-native/icons/move';
import Ruler from 'lucide-react-native/icons/ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';

import type { StyleTree } from '@app-types/style';
import SummaryTiles, { formatTileCount } from '@components/shared/content/SummaryTiles';
import { listPiecePoints, listPointsWithoutRule } from '@services/records/lookup';
import { sumBy } from '@utils/arrays';

type Props = Pick<StyleTree, 'pieces' | 'sizes'>;

export default function ContentSummary({ pieces, sizes }: Props): ReactElement {
  const ruleCount = sumBy(
    pieces,
    (piece) => listPiecePoints(piece).length - listPointsWithoutRule(piece).length,
  );
  return (
    <SummaryTiles
      tiles={[
        { icon: Shapes, tone: 'primary', ...formatTileCount(pieces.length, 'Piece') },
        { icon: Ruler, tone: 'violet', ...formatTileCount(sizes.length, 'Size') },
        { icon: Move, tone: 'success', ...formatTileCount(ruleCount, 'Rule') },
      ]}
    />
  );
}
