import Constants from 'expo-constants';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Scissors from 'lucide-react-native/icons/scissors';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import Card from '@components/shared/content/Card';
import IconCircle from '@components/shared/content/IconCircle';
import ListRow from '@components/shared/content/ListRow';
import SectionHeading from '@components/shared/content/SectionHeading';
import Text from '@components/shared/content/Text';
import TitleBlock from '@components/shared/content/TitleBlock';
import { attemptSave } from '@components/shared/feedback/toasts';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import Screen from '@components/shared/screen/Screen';
import ScreenHeader from '@components/shared/screen/ScreenHeader';
import { useOpenExample } from '@components/style/useOpenExample';
import { useAppContext } from '@hooks/useAppContext';
import { useShareFile } from '@hooks/useShareFile';
import { formatBackupFileStem } from '@services/export/fileNames';
import { PHYSICAL_SAMPLE_NOTICE } from '@services/records/labels';
import { createStyleFile } from '@services/styleFile/styleFile';
import { layout } from '@theme/layout';
import { mapAsTask } from '@utils/task';
import { formatCount } from '@utils/text';

const UNIT_OPTIONS = [
  { value: 'mm', label: 'mm' },
  { value: 'cm', label: 'cm' },
  { value: 'in', label: 'inches' },
] as const;

const STATEMENTS = [
  {
    icon: ShieldCheck,
    tone: 'success',
    title: 'Your patterns stay with you',
    text: 'Sizerun has no account, ads or tracking, and sends nothing anywhere. Your phone’s own backup may include your styles.',
  },
  { icon: Scissors, tone: 'warning', title: 'Sew a sample first', text: PHYSICAL_SAMPLE_NOTICE },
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
        <Card>
          <SectionHeading
            title="About Sizerun"
            note={`Version ${Constants.expoConfig?.version ?? ''}`}
          />
          {STATEMENTS.map(({ icon, tone, title, text }) => (
            <View key={title} style={[layout.topAlignedRow, layout.stack]}>
              <IconCircle icon={icon} tone={tone} />
              <TitleBlock title={title} caption={text} variant="strong" maxLineCount={8} />
            </View>
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}
