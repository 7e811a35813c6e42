import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import Button from '@components/shared/buttons/Button';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useAppContext } from '@hooks/useAppContext';
import { useShareFile } from '@hooks/useShareFile';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { exportPdf, getDefaultPdfOptions } from '@services/export/pdf/exportPdf';
import type { PageLayout } from '@services/export/pdf/layout/pageLayout';
import { type Paper, type PdfOptions, SCALE_LABELS } from '@services/export/pdf/pdfOptions';
import { layout } from '@theme/layout';
import { formatCount } from '@utils/text';

import PagePreview from './PagePreview';
import PdfOptionFields from './PdfOptionFields';
import ReplacedNamesBanner from './ReplacedNamesBanner';
import { usePageLayout } from './usePageLayout';
import { usePrintableStyle } from './usePrintableStyle';

const PREVIEW_HEIGHT_FRACTION = 0.26;

/** It stays open after sharing, so that another size or paper takes two taps. */
export default function PdfExportSheet(): ReactElement {
  const tree = useStyleTree();
  const unit = useUnit();
  const { loadFontBytes } = useAppContext().dependencies;
  const shareFile = useShareFile();
  const { tree: printableTree, replacements } = usePrintableStyle();
  const [options, setOptions] = useState(() => getDefaultPdfOptions(tree, unit));
  const layoutProgress = usePageLayout(printableTree, options);
  const pageLayout = layoutProgress.result?.status === 'ready' ? layoutProgress.result : null;

  function changeOptions(changes: Partial<PdfOptions>): void {
    setOptions((previousOptions) => ({ ...previousOptions, ...changes }));
  }

  function sharePdf(): void {
    shareFile('Exporting PDF', (runTask) => exportPdf(tree, options, loadFontBytes, runTask));
  }

  return (
    <FormSheet
      title="Export PDF"
      caption={`${SCALE_LABELS[options.scale]}, one layer per size`}
      drawing={<PagePreview {...layoutProgress} />}
      drawingHeightFraction={PREVIEW_HEIGHT_FRACTION}
      footer={
        <Button
          label={pageLayout ? formatShareLabel(pageLayout, options.paper) : 'Share PDF'}
          icon={Share}
          disabled={!pageLayout}
          onPress={sharePdf}
          style={layout.fill}
        />
      }
    >
      <ReplacedNamesBanner replacements={replacements} options={options} />
      <PdfOptionFields options={options} onChange={changeOptions} />
    </FormSheet>
  );
}

function formatShareLabel({ tiles }: PageLayout, paper: Paper): string {
  return `Share ${formatCount(tiles.length, 'page')}${paper === 'projector' ? '' : ' + cover'}`;
}
