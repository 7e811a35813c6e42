import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { StyleSummary } from '@app-types/style';
import ListRow from '@components/shared/content/ListRow';
import Banner from '@components/shared/feedback/Banner';
import BottomSheet from '@components/shared/overlays/BottomSheet';
import { useAppContext } from '@hooks/useAppContext';
import { useLayer } from '@hooks/useOverlay';
import { formatStyleTitle } from '@services/records/labels';
import { layout } from '@theme/layout';
import { radius } from '@theme/theme';
import { formatCount } from '@utils/text';

import StyleDrawing from './StyleDrawing';

interface Props {
  title: string;
  /** The style that the choice is made for, which is not listed. */
  currentStyleId: string;
  onChoose(style: StyleSummary): void;
}

const THUMBNAIL_SIZE = 56;

export default function StyleChooserSheet({
  title,
  currentStyleId,
  onChoose,
}: Props): ReactElement {
  const { closeLayer } = useLayer();
  const { summaries } = useAppContext().styleListStore.getState();

  function chooseStyle(style: StyleSummary): void {
    closeLayer();
    onChoose(style);
  }

  return (
    <BottomSheet title={title}>
      <FlatList
        data={summaries.filter((summary) => summary.id !== currentStyleId)}
        windowSize={3}
        contentContainerStyle={layout.scrollContent}
        ListEmptyComponent={
          <Banner tone="primary" message="There is no other style on this phone yet." />
        }
        renderItem={({ item }) => (
          <ListRow
            label={formatStyleTitle(item)}
            caption={formatCount(item.pieceCount, 'piece')}
            leading={
              <View style={styles.thumbnail}>
                <StyleDrawing styleId={item.id} height={THUMBNAIL_SIZE} maxPieceCount={1} />
              </View>
            }
            onPress={() => chooseStyle(item)}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, overflow: 'hidden', borderRadius: radius.input },
});
