import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import type { StyleSummary } from '@app-types/style';
import { SAVE_FAILURE_MESSAGE, showSuccess } from '@components/shared/feedback/toasts';
import ConfirmationDialog from '@components/shared/overlays/ConfirmationDialog';
import MenuSheet, { type MenuAction } from '@components/shared/overlays/MenuSheet';
import { useAppContext } from '@hooks/useAppContext';
import { useOperation } from '@hooks/useOperation';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useShareFile } from '@hooks/useShareFile';
import { updateStyle } from '@services/editing/treeUpdates';
import { formatFileStem } from '@services/export/fileNames';
import { formatStyleTitle } from '@services/records/labels';
import { createStyleFile } from '@services/styleFile/styleFile';
import { formatCount, joinCaption } from '@utils/text';

import StyleNameSheet from './StyleNameSheet';

/** Returns a function that shows the actions of a style, for the style list and the workspace. */
export function useOpenStyleMenu(): (
  style: StyleSummary,
  leadingActions?: readonly MenuAction[],
) => void {
  const navigation = useNavigation();
  const { styleListStore, openStyleStore } = useAppContext();
  const { readStyle, duplicateAsRevision, deleteStyle, refreshSummaries } =
    styleListStore.getState();
  const openOverlay = useOpenOverlay();
  const runOperation = useOperation();
  const shareFile = useShareFile();

  return (style, leadingActions = []) => {
    function saveName(name: string): void {
      const { loadStyle, applyEdit } = openStyleStore.getState();
      loadStyle(style.id);
      applyEdit((tree) => updateStyle(tree, { name }));
      refreshSummaries();
    }

    /** Changes the list of styles and then shows it. */
    function changeStyleList(title: string, performChange: () => void): void {
      runOperation({ title, failureMessage: SAVE_FAILURE_MESSAGE }, () => {
        performChange();
        navigation.navigate('StyleList', undefined, { pop: true });
      });
    }

    function duplicateStyle(): void {
      const revision = readStyle(duplicateAsRevision(style.id), 0);
      showSuccess(`Created ${formatStyleTitle(revision.style)}`);
    }

    function openComparison(): void {
      refreshSummaries();
      navigation.navigate('Compare', { styleId: style.id });
    }

    function confirmDeletion(): void {
      openOverlay(
        <ConfirmationDialog
          title={`Delete ${formatStyleTitle(style)}?`}
          message={`This deletes its ${formatCount(style.pieceCount, 'piece')}, with all points, rules and sizes, and cannot be undone. Other revisions are kept.`}
          confirmLabel="Delete"
          onConfirm={() => changeStyleList('Deleting', () => deleteStyle(style.id))}
        />,
      );
    }

    const actions: MenuAction[] = [
      ...leadingActions,
      {
        label: 'Rename',
        icon: Pencil,
        onPress: () =>
          openOverlay(
            <StyleNameSheet
              title="Rename"
              submitLabel="Save"
              initialName={style.name}
              onSubmit={saveName}
            />,
          ),
      },
      {
        label: 'Duplicate as revision',
        icon: Copy,
        onPress: () => changeStyleList('Duplicating', duplicateStyle),
      },
      {
        label: 'Compare',
        caption: 'With its parent or any other style',
        icon: GitCompareArrows,
        onPress: openComparison,
      },
      {
        label: 'Share style',
        caption: 'A file that opens in Sizerun, finished or not',
        icon: Share,
        onPress: () =>
          shareFile('Preparing the file', () =>
            createStyleFile(formatFileStem(style), [readStyle(style.id)]),
          ),
      },
      { label: 'Delete', icon: Trash, tone: 'danger', onPress: confirmDeletion },
    ];
    const caption = joinCaption(style.revisionLabel, formatCount(style.pieceCount, 'piece'));
    openOverlay(<MenuSheet title={style.name} caption={caption} actions={actions} />);
  };
}
