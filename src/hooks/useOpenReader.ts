import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { hideToast } from '../components/common/Toasts';

export function useOpenReader() {
  const navigation = useNavigation();
  return useCallback(
    (comic: { id: string }) => {
      // An Undo left on screen could put back a place that has since moved.
      hideToast();
      Keyboard.dismiss();
      navigation.navigate('Reader', { comicId: comic.id });
    },
    [navigation],
  );
}
