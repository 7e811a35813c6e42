import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Movement, SizeBreak } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import ListRow from '@components/shared/content/ListRow';
import RowChevron from '@components/shared/content/RowChevron';
import Banner from '@components/shared/feedback/Banner';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import {
  findOpposingBreak,
  formatSizeBreakLabel,
  listFreeBreakSteps,
} from '@services/rules/sizeBreaks';
import { layout } from '@theme/layout';
import { colors } from '@theme/theme';

import { describeIncrement } from './directions';
import IncrementChips from './IncrementChips';
import MovementTable from './MovementTable';
import SizeBreakSheet from './SizeBreakSheet';

interface Props {
  movement: Movement;
  onChange(breaks: readonly SizeBreak[]): void;
}

export default function SizeBreaksField({ movement, onChange }: Props): ReactElement | null {
  const { sizes } = useStyleTree();
  const unit = useUnit();
  const openOverlay = useOpenOverlay();
  const { breaks } = movement;
  const opposingBreak = findOpposingBreak(movement);
  const canAddBreak = listFreeBreakSteps(sizes, breaks).length > 0;
  if (breaks.length === 0 && !canAddBreak) return null;

  function openBreakSheet(sizeBreak?: SizeBreak): void {
    openOverlay(<SizeBreakSheet movement={movement} sizeBreak={sizeBreak} onChange={onChange} />);
  }

  return (
    <View>
      {breaks.map((sizeBreak) => (
        <ListRow
          key={sizeBreak.fromStep}
          label={formatSizeBreakLabel(sizeBreak.fromStep, sizes)}
          accessibilityHint={describeIncrement(sizeBreak, unit)}
          leading={<GitCommitHorizontal size={18} color={colors.primary} />}
          trailing={
            <>
              <IncrementChips increment={sizeBreak} />
              <RowChevron />
            </>
          }
          onPress={() => openBreakSheet(sizeBreak)}
        />
      ))}
      {opposingBreak && (
        <Banner
          message={`${formatSizeBreakLabel(opposingBreak.fromStep, sizes)}, the point moves the opposite way. Check the signs.`}
        />
      )}
      {breaks.length > 0 && sizes.length > 0 && <MovementTable movement={movement} />}
      {canAddBreak && (
        <Button
          label="Add size break"
          icon={Plus}
          variant="link"
          onPress={() => openBreakSheet()}
          style={layout.selfStart}
        />
      )}
    </View>
  );
}
