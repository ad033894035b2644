import { useCallback } from 'react';
import { showToast, showUndo, toastFailure } from '../components/common/Toasts';
import { useLaunched } from '../contexts/launched';
import { plural } from '../rules/text';
import type { Mark } from '../services/database/marks';
import { applyMark } from '../services/marking';

const OUTCOMES: Record<Mark, string> = {
  read: 'Marked read',
  unread: 'Marked unread',
  setAside: 'Set aside, with your page kept',
  favorite: 'Added to Favorites',
  unfavorite: 'Removed from Favorites',
};

/** Marks comics, and offers Undo in a toast. */
export function useMarking() {
  const { services } = useLaunched();
  return useCallback(
    (ids: readonly string[], mark: Mark) => {
      applyMark(services, ids, mark).then(({ count, undo }) => {
        if (count === 0) {
          showToast('Nothing needed changing');
        } else if (ids.length > 1) {
          showUndo(`${OUTCOMES[mark]}: ${plural(count, 'comic')}`, undo);
        } else if (mark !== 'favorite') {
          showUndo(OUTCOMES[mark], undo);
        }
      }, toastFailure('Could not save the change'));
    },
    [services],
  );
}
