import { useNavigation } from '@react-navigation/native';

import type { AdviceTarget } from '@app-types/advice';
import SizeSheet from '@components/size/SizeSheet';
import { useOpenOverlay } from '@hooks/useOverlay';

/** Returns a function that shows the screen or form on which an item of advice can be acted on. */
export function useOpenAdviceTarget(): (target: AdviceTarget) => void {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();

  return (target) => {
    switch (target.screen) {
      case 'size':
        openOverlay(<SizeSheet sizeId={target.sizeId} />);
        break;
      case 'pieceEditor':
        navigation.navigate('PieceEditor', { pieceId: target.pieceId });
        break;
      case 'rules':
        navigation.navigate('Workspace', { screen: 'Rules', params: { pieceId: target.pieceId } });
        break;
      default:
        navigation.navigate('Workspace', { screen: 'Sizes', params: { section: target.screen } });
    }
  };
}
