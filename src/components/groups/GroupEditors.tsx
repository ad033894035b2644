import { type ReactNode, useState } from 'react';
import { useLaunched } from '../../contexts/launched';
import { saveCollection } from '../../services/database/collections';
import { saveTag } from '../../services/database/tags';
import { TAG_COLORS } from '../../theme';
import { Dot } from '../card/TagDots';
import type { SheetControl } from '../common/Sheet';
import { TextSheet } from '../common/TextSheet';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import type { Group } from './GroupChips';

interface Props extends SheetControl {
  /** Without one, the sheet creates. */
  group?: Group;
  onSaved?(id: string): void;
}

function NameSheet({
  group,
  onSaved,
  save,
  ...sheet
}: Props & {
  title: string;
  save(id: string, name: string): Promise<void>;
  children?: ReactNode;
}) {
  const { platform } = useLaunched().services;
  async function submit(name: string) {
    const id = group?.id ?? platform.newId();
    await save(id, name);
    onSaved?.(id);
  }
  return (
    <TextSheet
      {...sheet}
      label="Name"
      initial={group?.name ?? ''}
      action={group ? 'Save' : 'Create'}
      onSubmit={submit}
    />
  );
}

function CollectionEditor(props: Props) {
  const { db, platform } = useLaunched().services;
  return (
    <NameSheet
      {...props}
      title={props.group ? 'Rename collection' : 'New collection'}
      save={(id, name) => saveCollection(db, id, name, platform.now())}
    />
  );
}

function TagEditor(props: Props) {
  const { db } = useLaunched().services;
  const [picked, setPicked] = useState<{ isOpen: boolean; color?: string }>({
    isOpen: false,
  });
  if (picked.isOpen !== props.isOpen) {
    setPicked({
      isOpen: props.isOpen,
      color: props.isOpen ? props.group?.color : picked.color,
    });
  }
  const { color = TAG_COLORS.Blue } = picked;
  return (
    <NameSheet
      {...props}
      title={props.group ? 'Edit tag' : 'New tag'}
      save={(id, name) => saveTag(db, { id, name, color })}
    >
      <ChipGroup role="radiogroup" label="Color">
        {Object.entries(TAG_COLORS).map(([name, value]) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            leading={<Dot color={value} size={16} isRinged />}
            isChosen={value === color}
            onPress={() => setPicked({ ...picked, color: value })}
          />
        ))}
      </ChipGroup>
    </NameSheet>
  );
}

export const GROUP_EDITORS = { collection: CollectionEditor, tag: TagEditor };
