import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import Card from '@components/shared/content/Card';
import ListRow from '@components/shared/content/ListRow';
import SectionHeading from '@components/shared/content/SectionHeading';
import Text from '@components/shared/content/Text';
import { attemptSave } from '@components/shared/feedback/toasts';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import Screen from '@components/shared/screen/Screen';
import ScreenHeader from '@components/shared/screen/ScreenHeader';
import { useOpenExample } from '@components/style/useOpenExample';
import { useAppContext } from '@hooks/useAppContext';
import { useShareFile } from '@hooks/useShareFile';
import { formatBackupFileStem } from '@services/export/fileNames';
import { createStyleFile } from '@services/styleFile/styleFile';
import { layout } from '@theme/layout';
import { mapAsTask } from '@utils/task';
import { formatCount } from '@utils/text';

import AboutCard from './components/AboutCard';

const UNIT_OPTIONS = [
  { value: 'mm', label: 'mm' },
  { value: 'cm', label: 'cm' },
  { value: 'in', label: 'inches' },
] as const;

export default function SettingsScreen(): ReactElement {
  const { settingsStore, styleListStore, dependencies } = useAppContext();
  const { unit, saveUnit } = useStore(settingsStore);
  const { summaries, readStyle } = useStore(styleListStore);
  const shareFile = useShareFile();
  const openExample = useOpenExample();

  function shareBackup(): void {
    shareFile('Backing up', async (runTask) => {
      const trees = await runTask(mapAsTask(summaries, (summary) => readStyle(summary.id)));
      return createStyleFile(formatBackupFileStem(dependencies.getCurrentDate()), trees);
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <Card>
          <SectionHeading title="Units" />
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(newUnit) => attemptSave(() => saveUnit(newUnit))}
          />
          <Text variant="caption" color="mutedText">
            Every length is shown and typed in this unit. Changing it never alters a pattern.
          </Text>
        </Card>
        <Card>
          <SectionHeading title="Styles" />
          <View>
            <ListRow
              icon={Archive}
              label="Back up all styles"
              caption={
                summaries.length === 0
                  ? 'No styles to back up yet'
                  : `${formatCount(summaries.length, 'style')} in one file`
              }
              disabled={summaries.length === 0}
              onPress={shareBackup}
            />
            <ListRow
              icon={BookOpen}
              tone="violet"
              label="Open an example"
              caption="A graded dress block to learn from"
              onPress={openExample}
            />
          </View>
        </Card>
        <AboutCard />
      </ScrollView>
    </Screen>
  );
}
