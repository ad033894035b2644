import { useCallback } from 'react';
import { useLaunched } from '../../contexts/launched';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSheet } from '../../hooks/useSheet';
import type { ComicCard } from '../../rules/comic';
import type { Database } from '../../services/database/database';
import {
  groupIdsOf,
  type Grouping,
  linkComics,
  unlinkComics,
} from '../../services/database/groupings';
import { Sheet, type SheetControl } from '../common/Sheet';
import { toastFailure } from '../common/Toasts';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { GroupChips, useGroups } from './GroupChips';
import { GROUP_EDITORS } from './GroupEditors';

interface Subject {
  grouping: Grouping;
  comic: ComicCard;
}

function Choices({
  grouping,
  comic,
  onChange,
}: Subject & { onChange(id: string, isLinked: boolean): void }) {
  const groups = useGroups(grouping);
  const chosen =
    useLiveQuery(
      useCallback(
        (db: Database) => groupIdsOf(db, grouping, comic.id),
        [comic.id, grouping],
      ),
    ) ?? [];
  return (
    <ChipGroup
      label={`Your ${grouping}s`}
      hint={
        groups?.length === 0
          ? 'You have none yet. Create the first for this comic.'
          : undefined
      }
    >
      <GroupChips
        groups={groups}
        chosen={chosen}
        onToggle={id => onChange(id, !chosen.includes(id))}
      />
    </ChipGroup>
  );
}

/** Puts one comic in collections, or tags it. Each tap is saved at once. */
export function ComicGroupsSheet({
  grouping,
  comic,
  isOpen,
  onClose,
}: Subject & SheetControl) {
  const { db } = useLaunched().services;
  const creating = useSheet();
  const Editor = GROUP_EDITORS[grouping];
  const change = (id: string, isLinked = true) =>
    db
      .write((isLinked ? linkComics : unlinkComics)(grouping, id, [comic.id]))
      .catch(toastFailure('Could not save the change'));

  return (
    <>
      <Sheet
        isOpen={isOpen && !creating.control.isOpen}
        onClose={onClose}
        title={grouping === 'tag' ? 'Tags' : 'Add to collection'}
        subtitle={comic.title}
        footer={
          <>
            <Button
              label={`New ${grouping}`}
              icon="add"
              onPress={() => creating.open()}
            />
            <Button label="Done" kind="accent" onPress={onClose} />
          </>
        }
      >
        <Choices grouping={grouping} comic={comic} onChange={change} />
      </Sheet>
      <Editor {...creating.control} onSaved={change} />
    </>
  );
}
