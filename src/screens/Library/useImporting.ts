import { useMemo } from 'react';
import { toastFailure } from '../../components/common/Toasts';
import { useLaunched } from '../../contexts/launched';
import { useSheet } from '../../hooks/useSheet';

/** The way from the Import button, through the picker, to the progress sheet. */
export function useImporting() {
  const { services, imports, sheetTurns } = useLaunched();
  const { open, control } = useSheet();
  const { isOpen, onClose: close } = control;

  return useMemo(() => {
    async function pickAndQueue() {
      close();
      // Launch sweeps the picker's staged copies, and must not take these.
      await Promise.all([services.tidied, sheetTurns.whenFree()]);
      const files = await services.platform.picker.pick();
      if (files.length > 0) {
        imports.add(files);
      }
      if (files.length > 0 || isOpen) {
        open();
      }
    }

    return {
      pick: () =>
        pickAndQueue().catch(toastFailure('Could not open the files')),
      show: () => open(),
      sheet: {
        isOpen,
        onClose() {
          imports.markReviewed();
          close();
        },
      },
    };
  }, [close, imports, isOpen, open, services, sheetTurns]);
}
