import Crosshair from 'lucide-react-native/icons/crosshair';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Piece } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import Card from '@components/shared/content/Card';
import ListRow from '@components/shared/content/ListRow';
import PagedRows from '@components/shared/content/PagedRows';
import SectionHeading from '@components/shared/content/SectionHeading';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useUnit } from '@hooks/useUnit';
import { MIN_OUTLINE_POINT_COUNT } from '@services/audit/outlineCheck';
import { layout } from '@theme/layout';
import { formatCount } from '@utils/text';

import { formatPosition } from '../../formatPosition';
import GrainlineSheet from '../sheets/GrainlineSheet';
import MarkingSheet from '../sheets/MarkingSheet';
import NewMarkingSheet from '../sheets/NewMarkingSheet';

interface Props {
  piece: Piece;
}

export default function MarkingsCard({ piece }: Props): ReactElement {
  const unit = useUnit();
  const openOverlay = useOpenOverlay();
  const { id: pieceId, grainline, markings } = piece;
  const grainlineSheet = <GrainlineSheet pieceId={pieceId} />;

  function renderAddButton(label: string, sheet: ReactElement): ReactElement {
    return (
      <Button
        label={label}
        accessibilityLabel={`Add ${label.toLowerCase()}`}
        icon={Plus}
        variant="tinted"
        isCompact
        disabled={piece.points.length < MIN_OUTLINE_POINT_COUNT}
        onPress={() => openOverlay(sheet)}
      />
    );
  }

  return (
    <Card>
      <View>
        <SectionHeading title="Markings" />
        {grainline && (
          <ListRow
            icon={MoveVertical}
            tone="violet"
            label="Grainline"
            caption={`From ${formatPosition(grainline.start, unit)}`}
            onPress={() => openOverlay(grainlineSheet)}
          />
        )}
        <PagedRows
          items={markings}
          renderRow={({ id, name, kind, points }) => (
            <ListRow
              key={id}
              icon={kind === 'drillHole' ? Crosshair : Spline}
              tone="violet"
              label={name}
              caption={
                kind === 'drillHole'
                  ? formatPosition(points[0], unit)
                  : formatCount(points.length, 'point')
              }
              onPress={() => openOverlay(<MarkingSheet pieceId={pieceId} markingId={id} />)}
            />
          )}
        />
      </View>
      <View style={layout.wrappingRow}>
        {!grainline && renderAddButton('Grainline', grainlineSheet)}
        {renderAddButton('Drill hole', <NewMarkingSheet pieceId={pieceId} kind="drillHole" />)}
        {renderAddButton(
          'Internal line',
          <NewMarkingSheet pieceId={pieceId} kind="internalLine" />,
        )}
      </View>
    </Card>
  );
}
