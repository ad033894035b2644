import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Library: undefined;
  Collections: undefined;
  Tags: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Reader: { comicId: string };
  ComicInfo: { comicId: string };
  Collection: { id: string; name: string };
  AddComics: { collectionId: string };
  Notices: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
