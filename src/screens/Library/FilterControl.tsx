import { memo, useState } from 'react';
import { Sheet } from '../../components/common/Sheet';
import { GroupChips, useGroups } from '../../components/groups/GroupChips';
import { Button, ToolButton } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useLaunched } from '../../contexts/launched';
import { useSheet } from '../../hooks/useSheet';
import { FORMATS, STATUSES } from '../../rules/comic';
import {
  countFilters,
  type Filters,
  NO_FILTERS,
} from '../../rules/libraryQuery';
import { toggled } from '../../rules/lists';

const STATUS_NAMES = {
  unread: 'Unread',
  reading: 'Reading',
  finished: 'Finished',
};

function FilterChoices({
  draft,
  change,
}: {
  draft: Filters;
  change(changes: Partial<Filters>): void;
}) {
  const { formats, statuses, tagIds, collectionId } = draft;
  const tags = useGroups('tag');
  const collections = useGroups('collection');
  return (
    <>
      <ChipGroup label="Format">
        {FORMATS.map(format => (
          <Chip
            key={format}
            role="checkbox"
            label={format.toUpperCase()}
            isChosen={formats.includes(format)}
            onPress={() => change({ formats: toggled(formats, format) })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Status">
        {STATUSES.map(status => (
          <Chip
            key={status}
            role="checkbox"
            label={STATUS_NAMES[status]}
            isChosen={statuses.includes(status)}
            onPress={() => change({ statuses: toggled(statuses, status) })}
          />
        ))}
      </ChipGroup>
      <ChipGroup
        label="Any of these tags"
        hint={tags?.length === 0 ? 'You have no tags yet.' : undefined}
      >
        <GroupChips
          groups={tags}
          chosen={tagIds}
          onToggle={id => change({ tagIds: toggled(tagIds, id) })}
        />
      </ChipGroup>
      <ChipGroup
        label="In one collection"
        hint={
          collections?.length === 0 ? 'You have no collections yet.' : undefined
        }
      >
        <GroupChips
          groups={collections}
          chosen={collectionId ? [collectionId] : []}
          onToggle={id =>
            change({ collectionId: id === collectionId ? null : id })
          }
        />
      </ChipGroup>
      <SwitchRow
        icon="heart-outline"
        label="Favorites only"
        value={draft.favoritesOnly}
        onChange={favoritesOnly => change({ favoritesOnly })}
      />
    </>
  );
}

/** The button that shows how many filters are on, and the sheet that it opens. */
export const FilterControl = memo(({ filters }: { filters: Filters }) => {
  const { library } = useLaunched();
  const [draft, setDraft] = useState(filters);
  const { open, control } = useSheet();
  const count = countFilters(filters);

  function begin() {
    setDraft(filters);
    open();
  }

  function apply() {
    library.filter(draft);
    control.onClose();
  }

  return (
    <>
      <ToolButton
        label={count > 0 ? `Filters · ${count}` : 'Filters'}
        aria-label={count > 0 ? `Filters, ${count} on` : 'Filters'}
        icon={count > 0 ? 'funnel' : 'funnel-outline'}
        kind={count > 0 ? 'accent' : 'edged'}
        onPress={begin}
      />
      <Sheet
        {...control}
        title="Filters"
        footer={
          <>
            <Button label="Reset" onPress={() => setDraft(NO_FILTERS)} />
            <Button label="Apply" kind="accent" onPress={apply} />
          </>
        }
      >
        <FilterChoices
          draft={draft}
          change={changes => setDraft({ ...draft, ...changes })}
        />
      </Sheet>
    </>
  );
});
