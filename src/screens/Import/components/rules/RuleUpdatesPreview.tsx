import CircleCheck from 'lucide-react-native/icons/circle-check';
import Move from 'lucide-react-native/icons/move';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { RulesTable } from '@app-types/csvImport';
import type { ImportSource } from '@app-types/import';
import type { StyleTree } from '@app-types/style';
import SummaryTiles from '@components/shared/SummaryTiles';
import {
  applyRuleUpdates,
  planRuleUpdates,
  type RuleUpdatePlan,
} from '@services/import/rules/ruleUpdates';
import { formatCount, formatInteger } from '@utils/text';

import { useImportEdit } from '../../hooks/useImportEdit';
import PreviewLayout from '../PreviewLayout';
import WarningCard from '../WarningCard';
import RuleUpdateCard from './RuleUpdateCard';

interface Props {
  source: ImportSource;
  table: RulesTable;
  tree: StyleTree;
  destinationControl: ReactNode;
}

/** A rules file as updated rules for the open style. */
export default function RuleUpdatesPreview({
  source,
  table,
  tree,
  destinationControl,
}: Props): ReactElement {
  const importEdit = useImportEdit();
  const plan = useMemo(() => planRuleUpdates(tree, table), [tree, table]);
  const { updates, matchedCount } = plan;
  const countText = formatCount(updates.length, 'rule');

  function updateRules(): void {
    importEdit((currentTree, createId) => applyRuleUpdates(currentTree, updates, createId), {
      successMessage: `Updated ${countText}`,
      tab: { screen: 'Rules' },
    });
  }

  return (
    <PreviewLayout
      source={source}
      items={updates}
      renderItem={(update) => <RuleUpdateCard update={update} />}
      confirmLabel={`Update ${countText}`}
      problem={findPlanProblem(plan)}
      onConfirm={updateRules}
    >
      {destinationControl}
      <SummaryTiles
        tiles={[
          { icon: Move, tone: 'primary', value: formatInteger(updates.length), label: 'Changed' },
          {
            icon: CircleCheck,
            tone: 'success',
            value: formatInteger(matchedCount - updates.length),
            label: 'Kept',
          },
          {
            icon: SearchX,
            tone: 'warning',
            value: formatInteger(table.records.length - matchedCount),
            label: 'Left out',
          },
        ]}
      />
      <WarningCard warnings={[...plan.warnings, ...source.warnings]} />
    </PreviewLayout>
  );
}

function findPlanProblem({ updates, matchedCount }: RuleUpdatePlan): string | null {
  if (matchedCount === 0) return 'No point in the file is in this style. Import it as a new style.';
  return updates.length === 0 ? 'This style already has these rules.' : null;
}
