import type { ReactElement } from 'react';

import type { PatternDraft } from '@app-types/patternImport';
import Button from '@components/shared/buttons/Button';
import Banner from '@components/shared/feedback/Banner';
import { useOpenOverlay } from '@hooks/useOverlay';
import {
  countUndecodedNames,
  renameRecords,
  type RetypedNames,
} from '@services/import/undecodedNames';
import { formatCount } from '@utils/text';

import RetypeNamesSheet from './RetypeNamesSheet';

interface Props {
  draft: PatternDraft;
  names: RetypedNames;
  onChange(names: RetypedNames): void;
}

export default function UndecodedNamesBanner({
  draft,
  names,
  onChange,
}: Props): ReactElement | null {
  const openOverlay = useOpenOverlay();
  if (countUndecodedNames(draft) === 0) return null;

  const remainingCount = countUndecodedNames(renameRecords(draft, names));
  const action = (
    <Button
      label="Retype"
      variant="link"
      onPress={() =>
        openOverlay(<RetypeNamesSheet draft={draft} initialNames={names} onSubmit={onChange} />)
      }
    />
  );
  return remainingCount === 0 ? (
    <Banner
      tone="primary"
      message={`${formatCount(names.size, 'name')} retyped.`}
      action={action}
    />
  ) : (
    <Banner message={`${formatCount(remainingCount, 'name')} could not be read.`} action={action} />
  );
}
