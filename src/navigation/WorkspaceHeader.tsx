import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';

import IconButton from '@components/shared/buttons/IconButton';
import ScreenHeader from '@components/shared/screen/ScreenHeader';
import HistoryButtons from '@components/style/HistoryButtons';
import { useOpenStyleMenu } from '@components/style/useOpenStyleMenu';
import { useStartImport } from '@hooks/useStartImport';
import { useStyleTree } from '@hooks/useStyleTree';
import { formatSizeRange } from '@services/records/labels';
import { formatCount, joinCaption } from '@utils/text';

export default function WorkspaceHeader(): ReactElement {
  const { style, pieces, sizes } = useStyleTree();
  const openStyleMenu = useOpenStyleMenu();
  const startImport = useStartImport();
  const importAction = {
    label: 'Import rules or sizes',
    caption: 'From a CSV file',
    icon: FileInput,
    onPress: () => startImport('openStyle'),
  };
  const caption = joinCaption(
    style.revisionLabel,
    formatCount(pieces.length, 'piece'),
    formatSizeRange(sizes),
  );
  return (
    <ScreenHeader title={style.name} caption={caption}>
      <HistoryButtons />
      <IconButton
        icon={Ellipsis}
        label="Style menu"
        onPress={() => openStyleMenu({ ...style, pieceCount: pieces.length }, [importAction])}
      />
    </ScreenHeader>
  );
}
