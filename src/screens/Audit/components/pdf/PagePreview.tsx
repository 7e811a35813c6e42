import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import IconCircle from '@components/shared/content/IconCircle';
import Text from '@components/shared/content/Text';
import AlertText from '@components/shared/feedback/AlertText';
import ProgressBar from '@components/shared/feedback/ProgressBar';
import type { TaskProgress } from '@hooks/useTaskResult';
import type { PageLayout, LayoutRefusal } from '@services/export/pdf/layout/pageLayout';
import { layout } from '@theme/layout';
import { colors, radius, spacing } from '@theme/theme';

import PageLayoutDrawing from './PageLayoutDrawing';

const LAYOUT_PROGRESS_LABEL = 'Laying out the pages';

type Props = TaskProgress<PageLayout | LayoutRefusal>;

/** The page layout, the progress toward it, or the reason that there is none. */
export default function PagePreview({ result, fraction }: Props): ReactElement {
  if (!result) {
    return (
      <View style={[layout.centered, styles.panel]}>
        <Text variant="caption" color="mutedText">
          {LAYOUT_PROGRESS_LABEL}
        </Text>
        <ProgressBar label={LAYOUT_PROGRESS_LABEL} fraction={fraction} />
      </View>
    );
  }
  if (result.status === 'ready') return <PageLayoutDrawing layout={result} />;
  return (
    <View style={[layout.centered, styles.panel]}>
      <IconCircle icon={TriangleAlert} tone="warning" />
      <AlertText message={result.message} color="text" align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.tile,
    backgroundColor: colors.drawingArea,
  },
});
