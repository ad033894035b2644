import { useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useLaunched } from '../../contexts/launched';
import type { StackScreenProps } from '../../navigations/routes';
import type { Size } from '../../rules/geometry';
import { openComic } from '../../services/reading/openComic';
import type { ReadyComic } from '../../services/reading/standby';
import { READER_BACKGROUNDS } from '../../theme';
import { Sitting } from './Sitting';
import { SystemChrome } from './SystemChrome';

function useOpenedComic(comicId: string): ReadyComic | undefined {
  const { services, standby } = useLaunched();
  const [outcome, setOutcome] = useState<{
    opened?: ReadyComic;
    error?: unknown;
  }>(() => ({ opened: standby.take(comicId) }));
  const isOpen = outcome.opened?.comic.id === comicId;
  useLayoutEffect(() => {
    if (!isOpen) {
      openComic(services, comicId).then(
        opened => setOutcome({ opened }),
        error => setOutcome({ error }),
      );
    }
  }, [comicId, isOpen, services]);
  if ('error' in outcome) {
    throw outcome.error;
  }
  return outcome.opened;
}

export function ReaderScreen({ route }: StackScreenProps<'Reader'>) {
  const settings = useStore(useLaunched().readerSettings);
  const opened = useOpenedComic(route.params.comicId);
  const window = useWindowDimensions();
  // Android's window size leaves out system bars that the Reader draws under.
  const [screen, setScreen] = useState<Size>({
    width: window.width,
    height: window.height,
  });

  function measure({ width, height }: Size) {
    if (
      width * height > 0 &&
      (width !== screen.width || height !== screen.height)
    ) {
      setScreen({ width, height });
    }
  }

  return (
    <View
      testID="reader"
      onLayout={event => measure(event.nativeEvent.layout)}
      style={[
        styles.reader,
        { backgroundColor: READER_BACKGROUNDS[settings.background] },
      ]}
    >
      <SystemChrome settings={settings} />
      {opened && (
        <Sitting
          key={opened.comic.id}
          opened={opened}
          settings={settings}
          screen={screen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1, overflow: 'hidden' },
});
