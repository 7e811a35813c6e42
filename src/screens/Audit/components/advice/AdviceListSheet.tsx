import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { Advice, AdviceTarget } from '@app-types/advice';
import BottomSheet from '@components/shared/overlays/BottomSheet';
import { useLayer } from '@hooks/useOverlay';
import { formatCount } from '@utils/text';

import AdviceRow from './AdviceRow';

interface Props {
  adviceList: readonly Advice[];
  onOpen(target: AdviceTarget): void;
}

export default function AdviceListSheet({ adviceList, onOpen }: Props): ReactElement {
  const { closeLayer } = useLayer();

  function openTarget(target: AdviceTarget): void {
    closeLayer();
    onOpen(target);
  }

  return (
    <BottomSheet title="Worth checking" caption={formatCount(adviceList.length, 'item')}>
      <FlatList
        data={adviceList}
        windowSize={5}
        renderItem={({ item }) => <AdviceRow advice={item} hasDivider onOpen={openTarget} />}
      />
    </BottomSheet>
  );
}
