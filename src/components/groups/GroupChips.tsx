import { useLiveQuery } from '../../hooks/useLiveQuery';
import { listCollections } from '../../services/database/collections';
import type { Grouping } from '../../services/database/groupings';
import { listTags } from '../../services/database/tags';
import { Dot } from '../card/TagDots';
import { Chip } from '../ui/Chip';

/** A collection or a tag. */
export interface Group {
  id: string;
  name: string;
  count: number;
  color?: string;
}

const LISTS = { collection: listCollections, tag: listTags };

export const useGroups = (grouping: Grouping) =>
  useLiveQuery<Group[]>(LISTS[grouping]);

interface Props {
  groups: readonly Group[] | undefined;
  chosen: readonly string[];
  onToggle(id: string): void;
}

export function GroupChips({ groups, chosen, onToggle }: Props) {
  return groups?.map(({ id, name, color }) => (
    <Chip
      key={id}
      role="checkbox"
      label={name}
      leading={color && <Dot color={color} size={16} isRinged />}
      isChosen={chosen.includes(id)}
      onPress={() => onToggle(id)}
    />
  ));
}
