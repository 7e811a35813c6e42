import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import Button from '@components/shared/buttons/Button';
import MessageCard, { type MessageCardProps } from '@components/shared/feedback/MessageCard';
import { layout } from '@theme/layout';

/** The empty state of a tab that needs a drawn piece first. */
export default function NoPointsMessage(props: MessageCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={layout.scrollContent}>
      <MessageCard {...props}>
        <Button
          label="Go to Pieces"
          onPress={() => navigation.navigate('Workspace', { screen: 'Pieces' })}
        />
      </MessageCard>
    </ScrollView>
  );
}
