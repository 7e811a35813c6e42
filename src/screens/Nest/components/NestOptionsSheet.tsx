import CircleDot from 'lucide-react-native/icons/circle-dot';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Size } from '@app-types/style';
import SizeLegend from '@components/pattern/SizeLegend';
import { filterPieces } from '@components/piece/PieceFilter';
import ListRow from '@components/shared/content/ListRow';
import FieldFrame from '@components/shared/fields/FieldFrame';
import type { Option } from '@components/shared/fields/options';
import SegmentedField from '@components/shared/fields/SegmentedField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useLayer } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';

import type { LineMode, NestView, NestViewStore } from '../nestViewStore';

interface Props {
  viewStore: NestViewStore;
}

const LINE_MODE_OPTIONS: readonly Option<LineMode>[] = [
  { value: 'sew', label: 'Sew lines' },
  { value: 'cut', label: 'Cut lines' },
  { value: 'both', label: 'Both' },
];

/** Each choice closes the sheet, so that its effect is in view at once. */
export default function NestOptionsSheet({ viewStore }: Props): ReactElement {
  const { pieces, sizes } = useStyleTree();
  const { closeLayer } = useLayer();
  const { lineMode, hiddenSizeIds, pieceId } = useStore(viewStore);
  const visibleSizes = sizes.filter(({ id }) => !hiddenSizeIds.has(id));
  const firstPoint = filterPieces(pieces, pieceId).find((piece) => piece.points.length > 0)
    ?.points[0];

  function changeView(changes: Partial<NestView>): void {
    viewStore.setState(changes);
    closeLayer();
  }

  function isolateSize(size: Size): void {
    changeView({
      hiddenSizeIds: new Set(sizes.filter((other) => other !== size).map(({ id }) => id)),
    });
  }

  return (
    <FormSheet title="View options" caption="These do not change your exports">
      <SegmentedField
        label="Lines"
        options={LINE_MODE_OPTIONS}
        value={lineMode}
        onChange={(value) => changeView({ lineMode: value })}
      />
      {sizes.length > 1 && (
        <FieldFrame label="Isolate one size">
          <SizeLegend
            role="radio"
            sizes={sizes}
            isSelected={(size) => visibleSizes.length === 1 && visibleSizes[0] === size}
            onPress={isolateSize}
          />
        </FieldFrame>
      )}
      <View>
        {visibleSizes.length < sizes.length && (
          <ListRow
            icon={Layers}
            label="Show all sizes"
            onPress={() => changeView({ hiddenSizeIds: new Set() })}
          />
        )}
        <ListRow
          icon={CircleDot}
          tone="violet"
          label="Inspect points"
          caption="Go through them one at a time"
          onPress={() => changeView({ selectedPointId: firstPoint?.id })}
        />
      </View>
    </FormSheet>
  );
}
