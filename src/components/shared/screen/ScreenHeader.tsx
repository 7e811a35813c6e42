import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '@hooks/useCloseScreen';
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

import IconButton from '../buttons/IconButton';
import TitleBlock from '../content/TitleBlock';

interface Props {
  title: string;
  caption?: string;
  /** The first screen has a large title and no back button. */
  isRoot?: boolean;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export default function ScreenHeader({
  title,
  caption,
  isRoot = false,
  children,
}: Props): ReactElement {
  const closeScreen = useCloseScreen();
  const titleVariant = useIsNarrowWindow() ? 'heading' : 'title';
  return (
    <View style={[layout.contentWidth, layout.row, styles.header]}>
      {!isRoot && <IconButton icon={ChevronLeft} label="Back" onPress={closeScreen} />}
      <TitleBlock
        title={title}
        caption={caption}
        isHeading
        variant={isRoot ? 'display' : titleVariant}
        maxLineCount={1}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
