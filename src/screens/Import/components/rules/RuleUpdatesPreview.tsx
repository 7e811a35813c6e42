import CircleCheck from 'lucide-react-native/icons/circle-check';
import Move from 'lucide-react-native/icons/move';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useCallback } from 'react';

import type { RulesTable } from '@app-types/csvImport';
import type { StyleTree } from '@app-types/style';
import SummaryTiles from '@components/shared/content/SummaryTiles';
import ProgressCard from '@components/shared/feedback/ProgressCard';
import { useTaskResult } from '@hooks/useTaskResult';
import { applyRuleUpdates, diffRules, type RuleDiff } from '@services/import/rules/ruleUpdates';
import { formatCount, formatInteger } from '@utils/text';

import { useImportEdit } from '../../hooks/useImportEdit';
import PreviewLayout from '../PreviewLayout';
import type { PreviewProps } from '../previewProps';
import WarningCard from '../WarningCard';
import RuleUpdateCard from './RuleUpdateCard';

interface Props extends PreviewProps {
  table: RulesTable;
  tree: StyleTree;
}

interface SummaryProps {
  diff: RuleDiff;
  recordCount: number;
}

/** A rules file as updated rules for the open style. */
export default function RuleUpdatesPreview({
  source,
  table,
  tree,
  destinationControl,
}: Props): ReactElement {
  const importEdit = useImportEdit();
  const createTask = useCallback(() => diffRules(tree, table), [tree, table]);
  const { result: diff, fraction } = useTaskResult(createTask);
  const updates = diff?.updates ?? [];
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
      confirmLabel={`Update ${diff ? countText : 'rules'}`}
      problem={diff ? findDiffProblem(diff) : 'Looking for changed rules…'}
      onConfirm={updateRules}
    >
      {destinationControl}
      {diff ? (
        <DiffSummary diff={diff} recordCount={table.records.length} />
      ) : (
        <ProgressCard title="Matching the rules" fraction={fraction} />
      )}
      <WarningCard warnings={[...(diff?.warnings ?? []), ...source.warnings]} />
    </PreviewLayout>
  );
}

function DiffSummary({ diff: { updates, matchedCount }, recordCount }: SummaryProps): ReactElement {
  return (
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
          value: formatInteger(recordCount - matchedCount),
          label: 'Left out',
        },
      ]}
    />
  );
}

function findDiffProblem({ updates, matchedCount }: RuleDiff): string | null {
  if (matchedCount === 0) return 'No point in the file is in this style. Import it as a new style.';
  return updates.length === 0 ? 'This style already has these rules.' : null;
}
