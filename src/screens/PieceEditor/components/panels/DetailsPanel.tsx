import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LengthUnit } from '@app-types/settings';
import type { Piece } from '@app-types/style';
import PieceSheet from '@components/piece/PieceSheet';
import Button from '@components/shared/buttons/Button';
import DeleteButton from '@components/shared/buttons/DeleteButton';
import Card from '@components/shared/content/Card';
import ListRow from '@components/shared/content/ListRow';
import SectionHeading from '@components/shared/content/SectionHeading';
import Text from '@components/shared/content/Text';
import { showSuccess } from '@components/shared/feedback/toasts';
import { useApplyEdit } from '@hooks/useApplyEdit';
import { useCloseScreen } from '@hooks/useCloseScreen';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { describePieceDeletion } from '@services/editing/deletionMessages';
import { deletePiece, duplicatePiece, transformPiece } from '@services/editing/pieces';
import { flipX, flipY } from '@services/geometry/flips';
import { rotateQuarterTurn } from '@services/geometry/vectors';
import { formatCutInstruction } from '@services/nest/pieceLabel';
import { formatLengthWithUnit } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { joinCaption } from '@utils/text';

import MarkingsCard from './MarkingsCard';
import { useEditPiece } from '../../hooks/useEditPiece';

interface Props {
  piece: Piece;
}

const TRANSFORMS = [
  { label: 'Flip X', icon: ArrowLeftRight, transform: flipX },
  { label: 'Flip Y', icon: ArrowUpDown, transform: flipY },
  { label: 'Quarter turn', icon: RotateCw, transform: rotateQuarterTurn },
];

function formatAllowance(
  { isAllowanceIncluded, seamAllowanceMm }: Piece,
  unit: LengthUnit,
): string {
  if (isAllowanceIncluded) return 'allowance included';
  return seamAllowanceMm === null
    ? 'allowance not set'
    : `${formatLengthWithUnit(seamAllowanceMm, unit)} allowance`;
}

export default function DetailsPanel({ piece }: Props): ReactElement {
  const currentTree = useStyleTree();
  const unit = useUnit();
  const applyEdit = useApplyEdit();
  const editPiece = useEditPiece(piece.id);
  const openOverlay = useOpenOverlay();
  const closeScreen = useCloseScreen();
  const navigation = useNavigation();

  // Closing the editor shows the copy in the list, and makes a second tap do nothing.
  function duplicateAndClose(): void {
    if (!navigation.isFocused()) return;
    const isSaved = applyEdit((tree, createId) => duplicatePiece(tree, piece, createId));
    if (!isSaved) return;
    showSuccess(`Duplicated ${piece.name}`);
    closeScreen();
  }

  return (
    <ScrollView contentContainerStyle={layout.scrollContent}>
      <Card style={styles.detailsCard}>
        <ListRow
          icon={Scissors}
          label="Edit details"
          caption={joinCaption(formatCutInstruction(piece), formatAllowance(piece, unit))}
          onPress={() => openOverlay(<PieceSheet pieceId={piece.id} />)}
        />
        {piece.notes !== '' && (
          <Text variant="caption" color="mutedText" style={styles.notes}>
            {piece.notes}
          </Text>
        )}
      </Card>
      <MarkingsCard piece={piece} />
      <Card>
        <View>
          <SectionHeading title="Whole piece" />
          <Text variant="caption" color="mutedText">
            Its rules flip and turn with it.
          </Text>
        </View>
        <View style={layout.wrappingRow}>
          {TRANSFORMS.map(({ label, icon, transform }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              variant="secondary"
              isCompact
              onPress={() => editPiece((storedPiece) => transformPiece(storedPiece, transform))}
            />
          ))}
          <Button
            label="Duplicate piece"
            icon={Copy}
            variant="tinted"
            isCompact
            onPress={duplicateAndClose}
          />
          <DeleteButton
            label="Delete piece"
            question={`Delete ${piece.name}?`}
            consequence={describePieceDeletion(currentTree, piece)}
            edit={(tree) => deletePiece(tree, piece)}
          />
        </View>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  detailsCard: { gap: 0, paddingVertical: spacing.sm },
  notes: { paddingVertical: 6 },
});
