import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayer } from '@hooks/useOverlay';

import FormSheet from './FormSheet';
import ListRow, { type ListRowProps } from '../content/ListRow';

export type MenuAction = Pick<
  ListRowProps,
  'label' | 'caption' | 'icon' | 'tone' | 'disabled' | 'onPress'
>;

interface Props {
  title: string;
  caption?: string;
  actions: readonly MenuAction[];
}

/** A list of actions. Choosing one closes the sheet first. */
export default function MenuSheet({ title, caption, actions }: Props): ReactElement {
  const { closeLayer } = useLayer();

  function chooseAction(action: MenuAction): void {
    closeLayer();
    action.onPress();
  }

  return (
    <FormSheet title={title} caption={caption}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </FormSheet>
  );
}
