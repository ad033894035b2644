import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Dock, DockButton } from '../../components/common/Dock';
import { Header } from '../../components/common/Header';
import { toastFailure } from '../../components/common/Toasts';
import { ToolButton } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { useLaunched } from '../../contexts/launched';
import { useMarking } from '../../hooks/useMarking';
import type { LibraryQuery } from '../../rules/libraryQuery';
import { formatCount } from '../../rules/text';
import type { Mark } from '../../services/database/marks';
import { listIds } from '../../services/database/shelves';

export function SelectionHeader({
  query,
  selected,
  shown,
}: {
  query: LibraryQuery;
  selected: number;
  shown: number;
}) {
  const { library, services } = useLaunched();

  useEffect(() => {
    if (Platform.OS === 'android') {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        library.select(null);
        return true;
      });
      return () => back.remove();
    }
  }, [library]);

  const selectAll = () =>
    listIds(services.db, query, services.platform.now()).then(
      library.select,
      toastFailure('Could not select them'),
    );

  return (
    <Header title={`${formatCount(selected)} selected`}>
      {selected > 0 && selected >= shown ? (
        <ToolButton
          label="Select none"
          icon="ellipse-outline"
          onPress={() => library.select([])}
        />
      ) : (
        <ToolButton
          label="Select all"
          icon="checkmark-done"
          disabled={shown === 0}
          onPress={selectAll}
        />
      )}
      <ToolButton
        label="Cancel"
        icon="close"
        onPress={() => library.select(null)}
      />
    </Header>
  );
}

const ACTIONS: [Mark, string, IconName][] = [
  ['favorite', 'Favorite', 'heart-outline'],
  ['unfavorite', 'Unfavorite', 'heart-dislike-outline'],
  ['read', 'Mark read', 'checkmark-done-outline'],
  ['unread', 'Mark unread', 'refresh-outline'],
];

/** Takes the tab bar's place while comics are being chosen. */
export function SelectionBar({
  selection,
}: {
  selection: ReadonlySet<string>;
}) {
  const { library } = useLaunched();
  const markComics = useMarking();
  return (
    <Dock role="toolbar">
      {ACTIONS.map(([mark, label, icon]) => (
        <DockButton
          key={mark}
          label={label}
          icon={icon}
          tone="accentInk"
          disabled={selection.size === 0}
          onPress={() => {
            markComics([...selection], mark);
            library.select(null);
          }}
        />
      ))}
    </Dock>
  );
}
