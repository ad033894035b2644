import { memo, useCallback } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PageSlice } from '../../../components/comic/PageSlice';
import { useLaunched } from '../../../contexts/launched';
import type { Size } from '../../../rules/geometry';
import { isStripShaped } from '../../../rules/slices';
import { inDocuments } from '../../../services/paths';
import type { ReaderStore } from '../../../stores/reader';
import { usePalette } from '../../../theme';
import { BrokenPage } from './BrokenPage';

interface Props extends Size {
  reader: ReaderStore;
  index: number;
  isOnScreen: boolean;
  /** The magnification once the view is still, and 0 while it moves. */
  restingScale: number;
  /** Of a very tall page, only what lies between these depths is drawn. */
  from?: number;
  to?: number;
}

/** One page of any format, filling a box of its own shape. */
export const Page = memo(
  ({
    reader,
    index,
    width,
    height,
    isOnScreen,
    restingScale,
    from = 0,
    to = height,
  }: Props) => {
    const { files, PdfPage } = useLaunched().services.platform;
    const { softInk } = usePalette();
    const { comic, pages } = reader;
    const loaded = useStore(pages, state => state.loaded.get(index));
    const onError = useCallback(
      () => pages.failedToDraw(index),
      [index, pages],
    );
    const image = loaded?.image;

    return (
      <View
        testID={`page-${index + 1}`}
        aria-hidden={!isOnScreen}
        style={[styles.page, { width, height }]}
      >
        {image?.slices.map(slice => {
          const top = Math.round((slice.top * height) / image.height);
          const bottom = Math.round(
            ((slice.top + slice.height) * height) / image.height,
          );
          return (
            bottom >= from &&
            top <= to && (
              <PageSlice
                key={slice.uri}
                uri={slice.uri}
                label={`Page ${index + 1} of ${comic.pageCount}`}
                top={top}
                isShared={slice.uri === pages.sharedUri}
                height={bottom - top}
                onError={onError}
              />
            )
          );
        })}
        {image && comic.format === 'pdf' && !isStripShaped(image) && (
          <PdfPage
            path={inDocuments(files, comic.filePath)}
            index={index}
            width={width}
            height={height}
            zoom={restingScale || 1}
            atRest={isOnScreen && restingScale > 0}
            onError={onError}
          />
        )}
        {isOnScreen && !loaded && (
          <ActivityIndicator aria-label="Loading the page" color={softInk} />
        )}
        {isOnScreen && loaded?.error !== undefined && (
          <BrokenPage
            index={index}
            reason={loaded.error}
            onRetry={() => pages.retry(index)}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center' },
});
