import ConfirmationDialog from '@components/shared/overlays/ConfirmationDialog';
import { useApplyEdit } from '@hooks/useApplyEdit';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { replaceSizes, type SizeFields } from '@services/editing/sizes';
import { BASE_STEP } from '@services/grading/steps';
import { formatCount } from '@utils/text';

/** Returns a function that sets the whole chart, asks first if it has sizes, and closes the sheet. */
export function useReplaceSizes(): (newSizes: readonly SizeFields[]) => void {
  const { sizes } = useStyleTree();
  const applyEdit = useApplyEdit();
  const openOverlay = useOpenOverlay();
  const { closeLayer } = useLayer();

  return (newSizes) => {
    function saveSizes(): void {
      if (applyEdit((tree, createId) => replaceSizes(tree, newSizes, createId))) closeLayer();
    }
    if (sizes.length === 0) {
      saveSizes();
      return;
    }
    openOverlay(
      <ConfirmationDialog
        title="Replace the size chart?"
        message={describeReplacement(sizes, newSizes)}
        confirmLabel="Replace"
        onConfirm={saveSizes}
      />,
    );
  };
}

function describeReplacement(
  sizes: readonly SizeFields[],
  newSizes: readonly SizeFields[],
): string {
  const [baseName, newBaseName] = [sizes, newSizes].map(
    (chart) => chart.find(({ step }) => step === BASE_STEP)?.name,
  );
  const sentence = `This deletes the current ${formatCount(sizes.length, 'size')}, with any measurements, and adds ${newSizes.length}.`;
  const isBaseRenamed = baseName && newBaseName && baseName !== newBaseName;
  return isBaseRenamed
    ? `${sentence} The outlines that you drew as ${baseName} will be called ${newBaseName}.`
    : sentence;
}
