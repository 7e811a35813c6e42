import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import type { StyleSummary, StyleTree } from '@app-types/style';
import Banner from '@components/shared/feedback/Banner';
import PickerField from '@components/shared/fields/PickerField';
import SearchField from '@components/shared/fields/SearchField';
import BottomSheet from '@components/shared/overlays/BottomSheet';
import { useAppContext } from '@hooks/useAppContext';
import { useLayer } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import type { RuleFields } from '@services/editing/rules';
import { formatStyleTitle } from '@services/records/labels';
import { listLibraryEntries } from '@services/rules/ruleLibrary';
import { matchesQuery } from '@services/validation/names';
import { layout } from '@theme/layout';

import RuleLibraryRow from './RuleLibraryRow';

interface Props {
  pointName: string;
  initialStyleId?: string;
  /** Reports the style that a rule was taken from, so that the library can reopen on it. */
  onStyleUsed(styleId: string): void;
  /** Fills the rule form. */
  onChoose(rule: RuleFields): void;
  /** Stores the rule without a stop at the form. */
  onSave(rule: RuleFields): void;
}

/** The open style, unless it has no rule yet: then the most recently edited other style. */
function findDefaultStyleId(tree: StyleTree, summaries: readonly StyleSummary[]): string {
  const hasRules = tree.pieces.some((piece) => piece.points.some((point) => point.rule));
  const otherStyle = summaries.find(({ id, pieceCount }) => id !== tree.style.id && pieceCount > 0);
  return hasRules || !otherStyle ? tree.style.id : otherStyle.id;
}

export default function RuleLibrarySheet({
  pointName,
  initialStyleId,
  onStyleUsed,
  onChoose,
  onSave,
}: Props): ReactElement {
  const tree = useStyleTree();
  const { summaries, readStyle } = useStore(useAppContext().styleListStore);
  const { closeLayer } = useLayer();
  const [styleId, setStyleId] = useState(initialStyleId ?? findDefaultStyleId(tree, summaries));
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () => listLibraryEntries(styleId === tree.style.id ? tree : readStyle(styleId)),
    [tree, styleId, readStyle],
  );

  function takeRule(rule: RuleFields, onTake: (rule: RuleFields) => void): void {
    closeLayer();
    onStyleUsed(styleId);
    onTake(rule);
  }

  const matchingEntries =
    query === ''
      ? entries
      : entries.filter(({ rule, point }) => matchesQuery(`${rule.name} ${point.name}`, query));
  const styleOptions = summaries.map((summary) => ({
    value: summary.id,
    label: summary.id === tree.style.id ? 'This style' : formatStyleTitle(summary),
  }));
  return (
    <BottomSheet title="Rule library" caption={`Choose a rule for ${pointName}`} isTall>
      <View style={layout.toolbar}>
        <PickerField
          label="Rules from"
          isLabelHidden
          options={styleOptions}
          value={styleId}
          onChange={setStyleId}
        />
        <SearchField label="Search rules" value={query} onChange={setQuery} />
      </View>
      <FlatList
        data={matchingEntries}
        keyExtractor={({ point }) => point.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.gutter}
        ListEmptyComponent={
          <Banner
            tone="primary"
            message={
              entries.length === 0
                ? 'This style has no rules yet. Each rule that you save appears here.'
                : 'No rule matches your search.'
            }
          />
        }
        renderItem={({ item }) => (
          <RuleLibraryRow
            entry={item}
            onChoose={() => takeRule(item.rule, onChoose)}
            onUse={() => takeRule(item.rule, onSave)}
          />
        )}
      />
    </BottomSheet>
  );
}
