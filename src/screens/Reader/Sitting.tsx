import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { TapShield } from '../../components/common/TapShield';
import { useLaunched } from '../../contexts/launched';
import { useAppState } from '../../hooks/useAppState';
import { useSheet } from '../../hooks/useSheet';
import type { Size } from '../../rules/geometry';
import { modeOf } from '../../rules/pageLayout';
import type { ReaderSettings } from '../../rules/settings';
import type { ReadyComic } from '../../services/reading/standby';
import { ignore } from '../../services/tasks';
import { createReaderStore } from '../../stores/reader';
import { BookmarksSheet } from './BookmarksSheet';
import { EndCard } from './EndCard';
import { MissingFile } from './MissingFile';
import { Overlay } from './Overlay';
import { ReaderSettingsSheet } from './ReaderSettingsSheet';
import { useComicMarks } from './useComicMarks';
import { PagedViewer } from './viewers/PagedViewer';
import { VerticalViewer } from './viewers/VerticalViewer';

interface Props {
  opened: ReadyComic;
  settings: ReaderSettings;
  screen: Size;
}

/** One comic, from opening it to closing it. */
export function Sitting({ opened, settings, screen }: Props) {
  const { services } = useLaunched();
  const marks = useComicMarks(opened.comic);
  const direction = marks.directionOverride ?? settings.direction;
  const mode = modeOf(direction, settings.layout, screen);
  const [reader] = useState(() => createReaderStore(services, opened, mode));
  const isPastEnd = useStore(reader, state => state.isPastEnd);
  const isMissing = useStore(reader.pages, state => state.isMissing);
  const [hasOverlay, setHasOverlay] = useState(false);
  const toggleOverlay = useCallback(() => setHasOverlay(shown => !shown), []);
  const bookmarks = useSheet();
  const options = useSheet();

  const lastScreen = useRef(screen);
  useEffect(() => {
    lastScreen.current = screen;
    reader.setMode(mode);
  }, [mode, reader, screen]);
  useEffect(
    () => () => {
      reader.close(lastScreen.current);
    },
    [reader],
  );
  useAppState(
    useCallback(() => services.progress.flush().catch(ignore), [services]),
  );

  const Viewer =
    useStore(reader, state => state.mode) === 'vertical'
      ? VerticalViewer
      : PagedViewer;
  if (isMissing) {
    return <MissingFile comic={opened.comic} />;
  }
  return (
    <>
      <Viewer
        reader={reader}
        screen={screen}
        direction={direction}
        fit={settings.fit}
        hasTapZones={settings.tapZones}
        onToggleOverlay={toggleOverlay}
      />
      {hasOverlay && !isPastEnd && (
        <Overlay
          reader={reader}
          marks={marks}
          isMirrored={direction === 'rtl'}
          onBookmarks={bookmarks.open}
          onSettings={options.open}
        />
      )}
      {isPastEnd && (
        <EndCard
          reader={reader}
          direction={direction}
          isFavorite={marks.isFavorite}
        />
      )}
      <BookmarksSheet
        {...bookmarks.control}
        reader={reader}
        bookmarks={marks.bookmarks}
      />
      <ReaderSettingsSheet
        {...options.control}
        comicId={opened.comic.id}
        override={marks.directionOverride}
      />
      <TapShield />
    </>
  );
}
