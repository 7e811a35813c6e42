import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import ExampleArtwork from '@components/pattern/ExampleArtwork';
import Button from '@components/shared/buttons/Button';
import MessageCard from '@components/shared/feedback/MessageCard';
import { useOpenExample } from '@components/style/useOpenExample';
import { layout } from '@theme/layout';

interface Props {
  onNewStyle(): void;
}

export default function FirstLaunchCard({ onNewStyle }: Props): ReactElement {
  const openExample = useOpenExample();
  return (
    <ScrollView contentContainerStyle={layout.scrollContent}>
      <MessageCard
        artwork={<ExampleArtwork pieceName="Bodice back" isGraded />}
        title="No styles yet"
        message="Draw one size, say how each point moves, and see every size nested around it."
      >
        <Button label="New style" icon={Plus} onPress={onNewStyle} />
        <Button label="Open an example" icon={BookOpen} variant="secondary" onPress={openExample} />
      </MessageCard>
    </ScrollView>
  );
}
