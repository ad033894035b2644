import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Platform, StatusBar } from 'react-native';
import { useLaunched } from '../../contexts/launched';
import { useAppState } from '../../hooks/useAppState';
import type { ReaderSettings } from '../../rules/settings';

/** Holds the screen awake and the status bar hidden for as long as it is mounted. */
export function SystemChrome({ settings }: { settings: ReaderSettings }) {
  const { keepAwake, hideStatusBar, background } = settings;
  const { platform } = useLaunched().services;
  const navigation = useNavigation();
  const ink = background === 'white' ? 'dark' : 'light';

  useEffect(() => {
    platform.setKeepAwake(keepAwake);
    return () => platform.setKeepAwake(false);
  }, [keepAwake, platform]);
  // Android drops the request if it makes the activity again.
  useAppState(
    useCallback(() => platform.setKeepAwake(keepAwake), [keepAwake, platform]),
  );

  useEffect(() => {
    if (Platform.OS === 'ios') {
      navigation.setOptions({
        statusBarHidden: hideStatusBar,
        statusBarStyle: ink,
      });
    }
  }, [hideStatusBar, ink, navigation]);

  return (
    Platform.OS === 'android' && (
      <StatusBar hidden={hideStatusBar} barStyle={`${ink}-content`} />
    )
  );
}
