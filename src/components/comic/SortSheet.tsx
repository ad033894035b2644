import { useLaunched } from '../../contexts/launched';
import { SORT_NAMES } from '../../rules/labels';
import { type Sort, SORT_KEYS } from '../../rules/libraryQuery';
import { Sheet, type SheetControl } from '../common/Sheet';
import { toastFailure } from '../common/Toasts';
import { RadioChips } from '../ui/ChipGroup';

const KEYS = SORT_KEYS.map(key => [key, SORT_NAMES[key]] as const);
const ORDERS = [
  [true, 'Ascending'],
  [false, 'Descending'],
] as const;

/** Each choice takes effect at once, and becomes the saved sort. */
export function SortSheet({
  sort,
  ...sheet
}: SheetControl & { title: string; sort: Sort }) {
  const { library } = useLaunched();
  const change = (changes: Partial<Sort>) =>
    library
      .sortBy({ ...sort, ...changes })
      .catch(toastFailure('Could not save the sort'));
  return (
    <Sheet {...sheet}>
      <RadioChips
        label="Sort by"
        options={KEYS}
        value={sort.key}
        onChange={key => change({ key })}
      />
      <RadioChips
        label="Order"
        options={ORDERS}
        value={sort.ascending}
        onChange={ascending => change({ ascending })}
      />
    </Sheet>
  );
}
