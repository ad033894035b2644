import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageSlice } from '../../components/comic/PageSlice';
import { useLaunched } from '../../contexts/launched';
import { useLiveQuery } from '../../hooks/useLiveQuery';

/** Loads, unseen, the page at which a comic will resume. */
export function Standby({ comicId }: { comicId: string }) {
  const { standby } = useLaunched();
  const image = useLiveQuery(
    useCallback(() => standby.prepare(comicId), [comicId, standby]),
  );
  const [slice] = image?.slices ?? [];
  return (
    <View aria-hidden style={styles.unseen}>
      {slice && (
        <PageSlice uri={slice.uri} label="" top={0} height={1} isShared />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
