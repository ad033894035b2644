import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { DirectionOverrideChoice } from '../../components/comic/DirectionChoice';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { Header } from '../../components/common/Header';
import { toastFailure } from '../../components/common/Toasts';
import { ToolButton } from '../../components/ui/Button';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useLaunched } from '../../contexts/launched';
import { useContentFrame } from '../../hooks/useContentFrame';
import { useSheet } from '../../hooks/useSheet';
import type { Comic } from '../../rules/comic';
import { type InfoValues, saveInfo } from '../../services/comicInfoForm';
import { SPACE } from '../../theme';
import { FileFacts } from './FileFacts';
import { GroupsField, TypedFields } from './InfoFields';

export function InfoForm({
  comic,
  values,
}: {
  comic: Comic;
  values: InfoValues;
}) {
  const { services, sheetTurns } = useLaunched();
  const navigation = useNavigation();
  const { margin, bottom, isNarrow } = useContentFrame();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: values,
  });
  const discarding = useSheet();
  const [isLeaving, setIsLeaving] = useState(false);
  const leave = () => setIsLeaving(true);

  // Cancel means it. The system's back gesture may be a slip, so that asks.
  usePreventRemove(formState.isDirty && !isLeaving, () => discarding.open());
  useEffect(() => {
    if (isLeaving) {
      sheetTurns.whenFree().then(navigation.goBack);
    }
  }, [isLeaving, navigation, sheetTurns]);

  const save = handleSubmit(edited =>
    saveInfo(
      services.db,
      comic.id,
      values,
      edited,
      services.platform.now(),
    ).then(leave, toastFailure('Could not save')),
  );

  return (
    <>
      <Header title="Comic info">
        <ToolButton label="Cancel" icon="close" onPress={leave} />
        <ToolButton
          label="Save"
          icon="checkmark"
          kind="accent"
          onPress={() => save()}
        />
      </Header>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !isNarrow && styles.beside,
            { paddingHorizontal: margin, paddingBottom: bottom },
          ]}
        >
          <FileFacts comic={comic} />
          <View style={!isNarrow && styles.fill}>
            <TypedFields control={control} />
            <Controller
              control={control}
              name="isFavorite"
              render={({ field }) => (
                <SwitchRow
                  icon="heart-outline"
                  label="Favorite"
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <GroupsField control={control} grouping="tag" label="Tags" />
            <GroupsField
              control={control}
              grouping="collection"
              label="Collections"
            />
            <Controller
              control={control}
              name="directionOverride"
              render={({ field }) => (
                <DirectionOverrideChoice
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      <ConfirmSheet
        {...discarding.control}
        title="Discard your changes?"
        message="What you have changed here has not been saved."
        action="Discard"
        onConfirm={leave}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACE.xxl },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
});
