import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import type { StyleComparison } from '@app-types/comparison';
import Text from '@components/shared/content/Text';
import type { ComparedSteps } from '@services/compare/comparedOutlines';
import { formatStep } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { colors, radius, spacing } from '@theme/theme';

import { VERSION_STROKES, type VersionStroke } from './versionStrokes';

interface Props {
  comparison: StyleComparison;
  steps: ComparedSteps;
}

const SAMPLE_WIDTH = 22;

export default function ComparisonLegend({ comparison, steps }: Props): ReactElement {
  const before = comparison.before.style;
  const after = comparison.after.style;
  const areRevisions = before.familyId === after.familyId;
  const beforeLabel = areRevisions ? before.revisionLabel : 'Other style';
  return (
    <View style={styles.legend}>
      <LegendEntry
        stroke={VERSION_STROKES.after}
        label={areRevisions ? after.revisionLabel : 'This style'}
      />
      <LegendEntry
        stroke={VERSION_STROKES.before}
        label={
          steps.isSizeUnmatched ? `${beforeLabel} at step ${formatStep(steps.before)}` : beforeLabel
        }
      />
    </View>
  );
}

function LegendEntry({ stroke, label }: { stroke: VersionStroke; label: string }): ReactElement {
  return (
    <View style={layout.row}>
      <Svg width={SAMPLE_WIDTH} height={4}>
        <Line
          x2={SAMPLE_WIDTH}
          y1={2}
          y2={2}
          stroke={stroke.color}
          strokeWidth={stroke.width}
          strokeDasharray={stroke.dashPattern}
        />
      </Svg>
      <Text variant="footnote">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: '76%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.translucentCard,
    pointerEvents: 'none',
  },
});
