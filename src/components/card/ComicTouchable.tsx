import type { ComicCard } from '../../rules/comic';
import { spokenLabel } from '../../rules/labels';
import { Touchable, type TouchableProps } from '../ui/Touchable';

/** What every form of a comic in a list is given. */
export interface ComicItemProps {
  comic: ComicCard;
  width: number;
  /** Undefined unless comics are being chosen. */
  isChosen?: boolean;
  onPress(comic: ComicCard): void;
  onMenu?(comic: ComicCard): void;
}

const MENU_ACTIONS = [{ name: 'longpress', label: 'More actions' }];
export const LONG_PRESS_MS = 400;

type Props = Omit<ComicItemProps, 'width'> &
  Pick<
    TouchableProps,
    'testID' | 'style' | 'children' | 'aria-label' | 'disabled'
  >;

export function ComicTouchable({
  comic,
  isChosen,
  onPress,
  onMenu,
  ...props
}: Props) {
  const openMenu = onMenu && (() => onMenu(comic));
  return (
    <Touchable
      testID="comic-tile"
      aria-label={spokenLabel(comic, [])}
      {...props}
      role={isChosen === undefined ? 'button' : 'checkbox'}
      aria-checked={isChosen}
      onPress={() => onPress(comic)}
      onLongPress={openMenu}
      delayLongPress={LONG_PRESS_MS}
      accessibilityActions={onMenu && MENU_ACTIONS}
      onAccessibilityAction={openMenu}
    />
  );
}
