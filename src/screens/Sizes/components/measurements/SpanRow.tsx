import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeasurementSpan, SpanKind } from '@app-types/style';
import IconButton from '@components/shared/buttons/IconButton';
import TitleBlock from '@components/shared/content/TitleBlock';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { formatRangeName, getRangePiece } from '@services/checks/outlineRanges';
import { computeSpanLengthMm, createSpan, reverseSpan } from '@services/checks/spans';
import { BASE_STEP } from '@services/grading/steps';
import { formatMeasuredLengthWithUnit } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { joinCaption } from '@utils/text';

import { createSpanHighlight } from './measurementSummary';
import HighlightThumbnail from '../checks/HighlightThumbnail';

interface Props {
  span: MeasurementSpan;
  onChange(span: MeasurementSpan): void;
  onRemove(): void;
}

const KIND_OPTIONS = [
  { value: 'straight', label: 'Straight' },
  { value: 'horizontal', label: 'Horizontal' },
  { value: 'vertical', label: 'Vertical' },
  { value: 'outline', label: 'Outline' },
] as const;

/** One span with its length in the base size, and the way it is measured. */
export default function SpanRow({ span, onChange, onRemove }: Props): ReactElement {
  const tree = useStyleTree();
  const unit = useUnit();
  const piece = getRangePiece(tree, span);
  const name = formatRangeName(piece, span);
  const lengthText = formatMeasuredLengthWithUnit(
    computeSpanLengthMm(piece, span, BASE_STEP),
    unit,
  );

  function changeKind(kind: SpanKind): void {
    if (kind !== span.kind) onChange(createSpan(piece, span, kind));
  }

  return (
    <View style={styles.span}>
      <View style={layout.row}>
        <HighlightThumbnail highlight={createSpanHighlight(tree, span)} />
        <TitleBlock title={name} caption={joinCaption(lengthText, piece.name)} variant="strong" />
        {span.kind === 'outline' && (
          <IconButton
            icon={Repeat}
            label={`Measure ${name} the other way around`}
            variant="plain"
            onPress={() => onChange(reverseSpan(span))}
          />
        )}
        <IconButton icon={X} label={`Remove ${name}`} variant="plain" onPress={onRemove} />
      </View>
      <SegmentedControl
        label={`How ${name} is measured`}
        options={KIND_OPTIONS}
        value={span.kind}
        onChange={changeKind}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  span: { gap: spacing.xs },
});
