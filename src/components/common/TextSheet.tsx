import { type ReactNode, useRef, useState } from 'react';
import { messageOf } from '../../rules/faults';
import { InvalidInput } from '../../rules/validation';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Sheet, type SheetControl } from './Sheet';

interface Props extends SheetControl {
  title: string;
  label: string;
  initial: string;
  /** The label of the button that submits. */
  action: string;
  /** If it rejects, the sheet says why and keeps what was typed. */
  onSubmit(typed: string): Promise<unknown>;
  /** More of the form, under the field. */
  children?: ReactNode;
}

/** Asks for one line of text. */
export function TextSheet({
  label,
  initial,
  action,
  onSubmit,
  children,
  ...sheet
}: Props) {
  const fresh = { isOpen: sheet.isOpen, text: initial, error: '' };
  const [form, setForm] = useState(fresh);
  const isSaving = useRef(false);
  if (form.isOpen !== sheet.isOpen) {
    setForm(sheet.isOpen ? fresh : { ...form, isOpen: false });
  }

  async function submit() {
    if (isSaving.current || !sheet.isOpen) {
      return;
    }
    isSaving.current = true;
    try {
      await onSubmit(form.text);
      sheet.onClose();
    } catch (thrown) {
      const error =
        thrown instanceof InvalidInput
          ? thrown.message
          : `Could not save. ${messageOf(thrown)}`;
      setForm(current => ({ ...current, error }));
    } finally {
      isSaving.current = false;
    }
  }

  return (
    <Sheet
      {...sheet}
      holdsTyping={form.text !== initial}
      footer={
        <>
          <Button label="Cancel" onPress={sheet.onClose} />
          <Button label={action} kind="accent" onPress={submit} />
        </>
      }
    >
      <Field
        autoFocus
        label={label}
        value={form.text}
        error={form.error}
        enterKeyHint="done"
        onChangeText={text => setForm({ ...form, text, error: '' })}
        onSubmitEditing={submit}
      />
      {children}
    </Sheet>
  );
}
