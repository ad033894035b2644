import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { CrashGuard } from '../components/common/CrashGuard';
import { AddComicsScreen } from '../screens/Collections/AddComicsScreen';
import { CollectionScreen } from '../screens/Collections/CollectionScreen';
import { ComicInfoScreen } from '../screens/ComicInfo/ComicInfoScreen';
import { ReaderScreen } from '../screens/Reader/ReaderScreen';
import { NoticesScreen } from '../screens/Settings/NoticesScreen';
import { PALETTES, usePalette } from '../theme';
import { HomeTabs } from './HomeTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

const guarded = ({
  children,
  navigation,
}: {
  children: ReactNode;
  navigation: { goBack(): void };
}) => <CrashGuard onLeave={() => navigation.goBack()}>{children}</CrashGuard>;

export function AppStack() {
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === PALETTES.dark,
      colors: { ...DefaultTheme.colors, background: palette.screen },
    }),
    [palette],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Group screenLayout={guarded}>
          <Stack.Screen
            name="Reader"
            component={ReaderScreen}
            // A swipe from the edge turns the page, and must not close the comic.
            options={{
              animation: 'fade',
              animationDuration: 150,
              gestureEnabled: false,
              autoHideHomeIndicator: true,
            }}
          />
          <Stack.Screen name="ComicInfo" component={ComicInfoScreen} />
          <Stack.Screen name="Collection" component={CollectionScreen} />
          <Stack.Screen name="AddComics" component={AddComicsScreen} />
          <Stack.Screen name="Notices" component={NoticesScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
