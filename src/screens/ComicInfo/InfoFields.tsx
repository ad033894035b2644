import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { GroupChips, useGroups } from '../../components/groups/GroupChips';
import { GROUP_EDITORS } from '../../components/groups/GroupEditors';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Field } from '../../components/ui/Field';
import type { TextBoxProps } from '../../components/ui/TextBox';
import { useLaunched } from '../../contexts/launched';
import { useSheet } from '../../hooks/useSheet';
import { FIELD_RULES, type TypedField } from '../../rules/comicForm';
import { messageOf } from '../../rules/faults';
import { toggled } from '../../rules/lists';
import type { InfoValues } from '../../services/comicInfoForm';
import type { Grouping } from '../../services/database/groupings';
import { SPACE } from '../../theme';

interface InForm {
  control: Control<InfoValues>;
}

function Typed({
  control,
  name,
  ...props
}: InForm & TextBoxProps & { name: TypedField; label: string }) {
  const { platform } = useLaunched().services;
  function validate(typed: string) {
    try {
      FIELD_RULES[name](typed, platform.now());
    } catch (error) {
      return messageOf(error);
    }
  }
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate },
  });
  return (
    <Field
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function TypedFields(form: InForm) {
  return (
    <>
      <Typed {...form} name="title" label="Title" />
      <Typed {...form} name="series" label="Series" autoCapitalize="words" />
      <View style={styles.line}>
        <Typed
          {...form}
          name="issueNumber"
          label="Issue number"
          autoCorrect={false}
          style={styles.part}
        />
        <Typed
          {...form}
          name="volume"
          label="Volume"
          inputMode="numeric"
          style={styles.part}
        />
        <Typed
          {...form}
          name="year"
          label="Year"
          inputMode="numeric"
          style={styles.part}
        />
      </View>
      <Typed {...form} name="authors" label="Authors" autoCapitalize="words" />
      <Typed
        {...form}
        name="publisher"
        label="Publisher"
        autoCapitalize="words"
      />
      <Typed {...form} name="summary" label="Summary" multiline />
    </>
  );
}

export function GroupsField({
  control,
  grouping,
  label,
}: InForm & { grouping: Grouping; label: string }) {
  const { field } = useController({ control, name: grouping });
  const groups = useGroups(grouping);
  const creating = useSheet();
  const Editor = GROUP_EDITORS[grouping];
  const toggle = (id: string) => field.onChange(toggled(field.value, id));
  return (
    <ChipGroup label={label}>
      <GroupChips groups={groups} chosen={field.value} onToggle={toggle} />
      <Button
        label={`New ${grouping}`}
        icon="add"
        onPress={() => creating.open()}
      />
      <Editor {...creating.control} onSaved={toggle} />
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  part: { flexGrow: 1, flexBasis: 100 },
});
