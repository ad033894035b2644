import { toastFailure } from '../../components/common/Toasts';
import { useLaunched } from '../../contexts/launched';
import { useSheet } from '../../hooks/useSheet';

/** The way from the Import button, through the picker, to the progress sheet. */
export function useImporting() {
  const { services, imports, sheetTurns } = useLaunched();
  const { open, control } = useSheet();

  async function pickAndQueue() {
    control.onClose();
    // Launch sweeps the picker's staged copies, and must not take these.
    await Promise.all([services.tidied, sheetTurns.whenFree()]);
    const files = await services.platform.picker.pick();
    if (files.length > 0) {
      imports.add(files);
    }
    if (files.length > 0 || control.isOpen) {
      open();
    }
  }

  return {
    pick: () => pickAndQueue().catch(toastFailure('Could not open the files')),
    show: () => open(),
    sheet: {
      isOpen: control.isOpen,
      onClose() {
        imports.markReviewed();
        control.onClose();
      },
    },
  };
}
