import { useLaunched } from '../../contexts/launched';
import type { Comic } from '../../rules/comic';
import { removeComic } from '../../services/removal';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { SheetControl } from '../common/Sheet';
import { toastFailure } from '../common/Toasts';

interface Props extends SheetControl {
  comic: Pick<Comic, 'id' | 'title'>;
  /** Called once the comic and the sheet have both gone. */
  onDeleted?(): void;
}

export function DeleteComicSheet({ comic, onDeleted, ...control }: Props) {
  const { services, sheetTurns } = useLaunched();
  return (
    <ConfirmSheet
      {...control}
      title="Delete this comic?"
      message={`“${comic.title}” leaves the library with its progress and bookmarks. The file you imported it from is not touched.`}
      action="Delete"
      onConfirm={() =>
        removeComic(services, comic.id)
          .then(sheetTurns.whenFree)
          .then(onDeleted, toastFailure('Could not delete the comic'))
      }
    />
  );
}
