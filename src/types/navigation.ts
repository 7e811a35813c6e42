import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ImportRouteParams } from './import';

export type SizesSection = 'chart' | 'seams' | 'measurements';

export type WorkspaceTabParamList = {
  Pieces: undefined;
  Rules: { pieceId?: string } | undefined;
  Sizes: { section: SizesSection } | undefined;
  Nest: undefined;
  Audit: undefined;
};

export type RootStackParamList = {
  StyleList: undefined;
  Settings: undefined;
  Import: ImportRouteParams;
  Workspace: NavigatorScreenParams<WorkspaceTabParamList> | undefined;
  PieceEditor: { pieceId: string };
  Compare: { styleId: string };
};

declare global {
  namespace ReactNavigation {
    // React Navigation types `useNavigation` by declaration merging, which needs an interface.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
