import { createContext, use, useState } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';

const DialogContext = createContext(null);

/**
 * Returns `showDialog({ title, body, confirmLabel, cancelLabel?, danger?, onConfirm })`. The dialog is locked
 * while `onConfirm` is pending, and shows the error if it rejects. `showDialog(null)` closes it.
 */
export const useShowDialog = () => use(DialogContext);

export function DialogHost({ children }) {
  const [dialog, setDialog] = useState(null);
  // `onConfirm` may open a follow-up dialog, which must stay open.
  const closeDialog = () => setDialog((latest) => (latest === dialog ? null : latest));
  return (
    <DialogContext value={setDialog}>
      {children}
      {dialog && <ConfirmDialog {...dialog} onClose={closeDialog} />}
    </DialogContext>
  );
}
