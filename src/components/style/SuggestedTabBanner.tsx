import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { StyleTree } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import Banner from '@components/shared/feedback/Banner';
import { useStyleTree } from '@hooks/useStyleTree';
import { listPointsWithoutRule } from '@services/records/lookup';

interface SuggestedTab {
  readonly screen: 'Sizes' | 'Rules';
  readonly message: string;
}

function findSuggestedTab({ pieces, sizes }: StyleTree): SuggestedTab | null {
  if (sizes.length === 0)
    return { screen: 'Sizes', message: 'Next, list the sizes to grade into.' };
  const hasMissingRule = pieces.some((piece) => listPointsWithoutRule(piece).length > 0);
  return hasMissingRule ? { screen: 'Rules', message: 'Next, say how each point moves.' } : null;
}

/** Leads a new user on to the tab that the style needs next. */
export default function SuggestedTabBanner(): ReactElement | null {
  const navigation = useNavigation();
  const suggestedTab = findSuggestedTab(useStyleTree());
  if (!suggestedTab) return null;
  const { screen, message } = suggestedTab;
  const action = (
    <Button
      label={`Go to ${screen}`}
      variant="link"
      onPress={() => navigation.navigate('Workspace', { screen })}
    />
  );
  return <Banner tone="primary" message={message} action={action} />;
}
