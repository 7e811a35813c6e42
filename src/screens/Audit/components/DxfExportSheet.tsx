import FileArchive from 'lucide-react-native/icons/file-archive';
import Layers from 'lucide-react-native/icons/layers';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import NestPreview from '@components/pattern/NestPreview';
import Button from '@components/shared/buttons/Button';
import IconCircle from '@components/shared/content/IconCircle';
import TitleBlock from '@components/shared/content/TitleBlock';
import Banner from '@components/shared/feedback/Banner';
import type { Option } from '@components/shared/fields/options';
import SegmentedField from '@components/shared/fields/SegmentedField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useAppContext } from '@hooks/useAppContext';
import { useShareFile } from '@hooks/useShareFile';
import { useStyleTree } from '@hooks/useStyleTree';
import {
  DEFAULT_DXF_OPTIONS,
  type DxfOptions,
  exportDxf,
  formatDxfFileName,
} from '@services/export/dxf/exportDxf';
import { listExportNotices } from '@services/export/dxf/exportNotices';
import { formatSizeRange } from '@services/records/labels';
import { layout } from '@theme/layout';
import { formatCount, joinCaption } from '@utils/text';

const PREVIEW_HEIGHT = 150;

const GRADING_OPTIONS: readonly Option<DxfOptions['grading']>[] = [
  { value: 'ruleTable', label: 'Sample + RUL' },
  { value: 'nest', label: 'Graded nest' },
];
const GRADING_HINTS: Record<DxfOptions['grading'], string> = {
  ruleTable: 'The base size and a rule table that the factory can edit.',
  nest: 'Every size drawn in full, when each must be exact.',
};
const STANDARD_OPTIONS: readonly Option<DxfOptions['standard']>[] = [
  { value: 'astm', label: 'ASTM' },
  { value: 'aama', label: 'AAMA' },
];
const STANDARD_HINTS: Record<DxfOptions['standard'], string> = {
  astm: 'The newer standard. Ask your factory which it reads.',
  aama: 'The older standard, for systems that refuse ASTM.',
};

/** It stays open after sharing, so that the other form takes two taps. */
export default function DxfExportSheet(): ReactElement {
  const tree = useStyleTree();
  const { dependencies } = useAppContext();
  const shareFile = useShareFile();
  const [options, setOptions] = useState(DEFAULT_DXF_OPTIONS);
  const isNest = options.grading === 'nest';

  function shareDxf(): void {
    shareFile('Exporting DXF', (runTask) =>
      runTask(exportDxf(tree, options, dependencies.getCurrentDate())),
    );
  }

  return (
    <FormSheet
      title="Export DXF"
      caption={joinCaption(formatCount(tree.pieces.length, 'piece'), formatSizeRange(tree.sizes))}
      footer={
        <Button
          label={isNest ? 'Share DXF' : 'Share DXF + RUL'}
          icon={Share}
          onPress={shareDxf}
          style={layout.fill}
        />
      }
    >
      <NestPreview pieces={tree.pieces} sizes={isNest ? tree.sizes : []} height={PREVIEW_HEIGHT} />
      {listExportNotices(tree).map((message) => (
        <Banner key={message} message={message} />
      ))}
      <SegmentedField
        label="Grading"
        hint={GRADING_HINTS[options.grading]}
        options={GRADING_OPTIONS}
        value={options.grading}
        onChange={(grading) => setOptions({ ...options, grading })}
      />
      <SegmentedField
        label="Standard"
        hint={STANDARD_HINTS[options.standard]}
        options={STANDARD_OPTIONS}
        value={options.standard}
        onChange={(standard) => setOptions({ ...options, standard })}
      />
      <View style={layout.row}>
        <IconCircle icon={isNest ? Layers : FileArchive} tone="violet" />
        <TitleBlock
          title={formatDxfFileName(tree, options)}
          caption="Cut and sew lines, notches and markings, in mm"
          variant="strong"
        />
      </View>
    </FormSheet>
  );
}
