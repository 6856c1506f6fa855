import { lazy, useEffect, useMemo, type ReactElement } from 'react';
import { Linking } from 'react-native';
import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '@customTypes/navigation';
import { NOW_PLAYING_LINK } from '@services/player/native';
import { sheetClosed } from '@store/session';
import { useAppDispatch } from '@store/store';
import { useAppTheme } from '@theme/theme';
import { APP_NAME, SCREENS } from '@utils/wording';
import NowPlaying from './NowPlaying';
import ScreenFrame from './ScreenFrame';

const Schedule = lazy(() => import('./Schedule'));
const ShowDetail = lazy(() => import('./ShowDetail'));
const Settings = lazy(() => import('./Settings'));

const Stack = createNativeStackNavigator<Routes>();
const DOCUMENT_TITLE = { formatter: () => APP_NAME };

function framed({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return (
    <ScreenFrame title={SCREENS[route.name as keyof typeof SCREENS]}>
      {children}
    </ScreenFrame>
  );
}

export default function Navigator(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigationContainerRef<Routes>();
  const { dark, palette } = useAppTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: palette.background },
    }),
    [dark, palette],
  );

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.endsWith(NOW_PLAYING_LINK)) {
        dispatch(sheetClosed());
        navigation.dispatch(StackActions.popTo('NowPlaying'));
      }
    });
    return () => subscription.remove();
  }, [dispatch, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="NowPlaying" component={NowPlaying} />
        <Stack.Group screenLayout={framed}>
          <Stack.Screen name="Schedule" component={Schedule} />
          <Stack.Screen name="ShowDetail" component={ShowDetail} />
          <Stack.Screen name="Settings" component={Settings} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
