import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useLaunched } from '../../contexts/launched';
import { useContentFrame } from '../../hooks/useContentFrame';
import { useSheet } from '../../hooks/useSheet';
import { plural } from '../../rules/text';
import { deleteGroup, type Grouping } from '../../services/database/groupings';
import { BlankArea, type BlankProps } from '../common/Blank';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { type RowAction, SwipeRow } from '../common/SwipeRow';
import { toastFailure } from '../common/Toasts';
import { Button, RoundButton } from '../ui/Button';
import type { Group } from './GroupChips';
import { GROUP_EDITORS } from './GroupEditors';

interface Props<Item> {
  grouping: Grouping;
  title: string;
  editLabel: string;
  blank: BlankProps;
  groups: readonly Item[] | undefined;
  pictureOf(group: Item): ReactNode;
  onOpen(group: Item): void;
}

/** The body of the Collections tab and of the Tags tab. */
export function GroupList<Item extends Group>({
  grouping,
  title,
  editLabel,
  blank,
  groups,
  pictureOf,
  onOpen,
}: Props<Item>) {
  const { services, library } = useLaunched();
  const { margin, bottom } = useContentFrame();
  const editing = useSheet<Group | undefined>();
  const deleting = useSheet<Group>();
  const doomed = deleting.subject;
  const Editor = GROUP_EDITORS[grouping];
  const create = () => editing.open(undefined);

  function renderRow(group: Item) {
    const actions: RowAction[] = [
      {
        label: editLabel,
        icon: 'create-outline',
        kind: 'edged',
        onPress: () => editing.open(group),
      },
      {
        label: 'Delete',
        icon: 'trash-outline',
        kind: 'danger',
        onPress: () => deleting.open(group),
      },
    ];
    return (
      <SwipeRow
        testID={`${grouping}-row`}
        picture={pictureOf(group)}
        title={group.name}
        subtitle={plural(group.count, 'comic')}
        onPress={() => onOpen(group)}
        actions={actions}
      >
        {actions.map(action => (
          <RoundButton
            key={action.label}
            {...action}
            label={`${action.label} ${group.name}`}
            kind="bare"
            tone="softInk"
          />
        ))}
      </SwipeRow>
    );
  }

  return (
    <Screen>
      <Header title={title}>
        <RoundButton
          label={`New ${grouping}`}
          icon="add"
          kind="accent"
          onPress={create}
        />
      </Header>
      {groups?.length === 0 ? (
        <BlankArea {...blank}>
          <Button
            label={`Create a ${grouping}`}
            kind="accent"
            onPress={create}
          />
        </BlankArea>
      ) : (
        <FlatList
          data={groups}
          renderItem={({ item }) => renderRow(item)}
          windowSize={5}
          contentContainerStyle={{
            paddingHorizontal: margin,
            paddingBottom: bottom,
          }}
        />
      )}
      <Editor {...editing.control} group={editing.subject} />
      {doomed && (
        <ConfirmSheet
          {...deleting.control}
          title={`Delete this ${grouping}?`}
          message={`“${doomed.name}” is deleted. Its comics stay in your library.`}
          action="Delete"
          onConfirm={() =>
            deleteGroup(services.db, grouping, doomed.id).then(
              () => library.dropFromFilters(doomed.id),
              toastFailure(`Could not delete the ${grouping}`),
            )
          }
        />
      )}
    </Screen>
  );
}
