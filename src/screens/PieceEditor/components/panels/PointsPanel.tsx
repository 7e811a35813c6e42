import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Plus from 'lucide-react-native/icons/plus';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@components/shared/buttons/Button';
import Banner from '@components/shared/feedback/Banner';
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow';
import { useOpenOverlay } from '@hooks/useOverlay';
import { LIMIT_MESSAGES, MAX_COUNT } from '@services/validation/limits';
import { layout } from '@theme/layout';

import PanelMessage from './PanelMessage';
import PointTable from './PointTable';
import type { SelectionProps } from '../../selection';
import NewPointSheet from '../sheets/NewPointSheet';
import RectangleSheet from '../sheets/RectangleSheet';

export default function PointsPanel(props: SelectionProps): ReactElement {
  const { piece, selectedPoint, onSelectPoint } = props;
  const isNarrowWindow = useIsNarrowWindow();
  const openOverlay = useOpenOverlay();
  const selectedNumber = piece.points.findIndex((point) => point === selectedPoint) + 1;

  function openNewPointSheet(previousId?: string): void {
    openOverlay(
      <NewPointSheet pieceId={piece.id} previousId={previousId} onAdded={onSelectPoint} />,
    );
  }

  return (
    <>
      {piece.points.length > 0 ? (
        <PointTable {...props} />
      ) : (
        <PanelMessage title="No points yet" message="Tap the paper, or type each point.">
          <Button
            label="Start from a rectangle"
            icon={RectangleVertical}
            variant="tinted"
            isCompact
            onPress={() => openOverlay(<RectangleSheet pieceId={piece.id} />)}
          />
        </PanelMessage>
      )}
      <View style={layout.footer}>
        {piece.points.length >= MAX_COUNT.pointsPerPiece ? (
          <View style={layout.fill}>
            <Banner tone="primary" message={LIMIT_MESSAGES.pointsPerPiece} />
          </View>
        ) : (
          <>
            {selectedNumber > 0 && (
              <Button
                label={`Insert after ${selectedNumber}`}
                icon={isNarrowWindow ? undefined : BetweenHorizontalStart}
                variant="secondary"
                isCompact
                onPress={() => openNewPointSheet(selectedPoint?.id)}
                style={layout.grow}
              />
            )}
            <Button
              label="Add point"
              icon={isNarrowWindow ? undefined : Plus}
              isCompact
              onPress={() => openNewPointSheet()}
              style={layout.grow}
            />
          </>
        )}
      </View>
    </>
  );
}
