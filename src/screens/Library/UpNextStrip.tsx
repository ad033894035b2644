import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useContentFrame } from '../../hooks/useContentFrame';
import { useIsDrawn } from '../../hooks/useHasSettled';
import type { ComicCard } from '../../rules/comic';
import { rangeInView } from '../../rules/listRows';
import { SPACE } from '../../theme';
import { ShelfHeading } from './ShelfHeading';
import type { ShelfActions } from './ShelfList';
import { ENTRY_WIDTH, UpNextEntry } from './UpNextEntry';

const SPARE_ENTRIES = 5;

/** Its entries have one width, so it mounts those in view without measuring. */
export function UpNextStrip({
  comics,
  ...actions
}: ShelfActions & { comics: readonly ComicCard[]; disabled: boolean }) {
  const { margin, width } = useContentFrame();
  const [first, setFirst] = useState(0);
  const [start, end] = rangeInView(comics.length, {
    first,
    fitting: Math.ceil((width + margin) / ENTRY_WIDTH),
    spare: useIsDrawn(true) ? SPARE_ENTRIES : 0,
  });

  return (
    <>
      <ShelfHeading>Up next</ShelfHeading>
      <ScrollView
        horizontal
        testID="up-next"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setFirst(Math.floor(nativeEvent.contentOffset.x / ENTRY_WIDTH))
        }
        contentContainerStyle={{
          paddingLeft: margin + start * ENTRY_WIDTH,
          paddingRight: margin - SPACE.m + (comics.length - end) * ENTRY_WIDTH,
          paddingBottom: SPACE.xxl,
        }}
      >
        {comics.slice(start, end).map(comic => (
          <UpNextEntry key={comic.id} comic={comic} {...actions} />
        ))}
      </ScrollView>
    </>
  );
}
