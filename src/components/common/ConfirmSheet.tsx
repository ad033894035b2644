import { Button } from '../ui/Button';
import { Type } from '../ui/Type';
import { Sheet, type SheetControl } from './Sheet';

interface Props extends SheetControl {
  title: string;
  message: string;
  /** The label of the button that goes ahead, such as "Delete". */
  action: string;
  onConfirm(): void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ message, action, onConfirm, ...sheet }: Props) {
  function confirm() {
    sheet.onClose();
    onConfirm();
  }
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button label="Cancel" onPress={sheet.onClose} />
          <Button label={action} kind="danger" onPress={confirm} />
        </>
      }
    >
      <Type tone="softInk">{message}</Type>
    </Sheet>
  );
}
