import { useCallback, useState } from 'react';

/** A sheet's state. It keeps its subject while it slides away. */
export function useSheet<Subject = void>() {
  const [state, setState] = useState<{ isOpen: boolean; subject?: Subject }>({
    isOpen: false,
  });
  const open = useCallback(
    (subject: Subject) => setState({ isOpen: true, subject }),
    [],
  );
  const onClose = useCallback(
    () => setState(({ subject }) => ({ isOpen: false, subject })),
    [],
  );
  return {
    subject: state.subject,
    open,
    control: { isOpen: state.isOpen, onClose },
  };
}
