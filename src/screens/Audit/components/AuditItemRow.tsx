import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AuditCheckCode, AuditItem } from '@app-types/audit';
import PieceThumbnail from '@components/pattern/PieceThumbnail';
import PieceSheet from '@components/piece/PieceSheet';
import RuleSheet from '@components/rule/RuleSheet';
import Touchable from '@components/shared/buttons/Touchable';
import Text from '@components/shared/content/Text';
import SizeSheet from '@components/size/SizeSheet';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { findOutlineProblem } from '@services/audit/outlineCheck';
import { BASE_STEP } from '@services/grading/steps';
import { findPiece, findPoint } from '@services/records/lookup';
import { layout } from '@theme/layout';
import { colors, dimensions, spacing } from '@theme/theme';

interface Props {
  code: AuditCheckCode;
  item: AuditItem;
}

interface Fix {
  readonly label: string;
  /** Null when the fix is made in the piece editor. */
  readonly sheet: ReactElement | null;
}

function getFix(code: AuditCheckCode, { entity, id }: AuditItem): Fix {
  switch (entity) {
    case 'point':
      return { label: 'Add rule', sheet: <RuleSheet pointId={id} sequence="missingRules" /> };
    case 'size':
      return { label: 'Edit size', sheet: <SizeSheet sizeId={id} /> };
    case 'piece':
      return code === 'seamAllowances'
        ? { label: 'Set allowance', sheet: <PieceSheet pieceId={id} /> }
        : { label: 'Edit', sheet: null };
    case 'style':
      return code === 'baseSize'
        ? { label: 'Add size', sheet: <SizeSheet /> }
        : { label: 'Add piece', sheet: <PieceSheet /> };
  }
}

/** An offending item, which opens the form that fixes it. */
export default function AuditItemRow({ code, item }: Props): ReactElement {
  const navigation = useNavigation();
  const tree = useStyleTree();
  const openOverlay = useOpenOverlay();
  const { label, sheet } = getFix(code, item);
  const locatedPoint = item.entity === 'point' ? findPoint(tree, item.id) : undefined;
  const piece = locatedPoint?.piece ?? findPiece(tree, item.id);

  function openFix(): void {
    if (sheet) openOverlay(sheet);
    else if (piece && findOutlineProblem(piece, BASE_STEP))
      navigation.navigate('PieceEditor', { pieceId: item.id });
    // An outline that fails only in other sizes is caused by the piece's rules.
    else navigation.navigate('Workspace', { screen: 'Rules', params: { pieceId: item.id } });
  }

  return (
    <Touchable
      aria-label={item.message}
      accessibilityHint={label}
      onPress={openFix}
      style={[layout.row, layout.topDivider, styles.row]}
    >
      {piece && <PieceThumbnail piece={piece} highlight={locatedPoint?.point} size={36} />}
      <Text variant="caption" style={layout.fill}>
        {item.message}
      </Text>
      <Text variant="label" color="primary">
        {label}
      </Text>
      <ChevronRight size={16} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: dimensions.control,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
});
