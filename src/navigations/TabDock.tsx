import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useStore } from 'zustand';
import { Dock, DockButton } from '../components/common/Dock';
import { useLaunched } from '../contexts/launched';
import type { TabRoutes } from './routes';

const GLYPHS = {
  Library: 'library',
  Collections: 'albums',
  Tags: 'pricetags',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, string>;

export function TabDock({ state, navigation }: BottomTabBarProps) {
  const isSelecting = useStore(
    useLaunched().library,
    library => library.selection !== null,
  );
  if (isSelecting) {
    return null;
  }
  return (
    <Dock role="tablist">
      {Object.entries(GLYPHS).map(([name, glyph]) => {
        const isSelected = state.routes[state.index]?.name === name;
        return (
          <DockButton
            key={name}
            role="tab"
            aria-selected={isSelected}
            label={name}
            icon={isSelected ? glyph : `${glyph}-outline`}
            tone={isSelected ? 'onAccent' : 'softInk'}
            onPress={() => navigation.navigate(name)}
          />
        );
      })}
    </Dock>
  );
}
