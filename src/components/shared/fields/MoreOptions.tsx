import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { layout } from '@theme/layout';

import Button from '../buttons/Button';

interface Props {
  /** True when the record already uses one of the options. */
  isInitiallyOpen: boolean;
  children: ReactNode;
}

/** Keeps the fields that a plain style does not need out of sight until the user asks. */
export default function MoreOptions({ isInitiallyOpen, children }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (isOpen) return children;
  return (
    <Button
      label="More options"
      icon={ChevronDown}
      variant="link"
      onPress={() => setIsOpen(true)}
      style={layout.selfStart}
    />
  );
}
