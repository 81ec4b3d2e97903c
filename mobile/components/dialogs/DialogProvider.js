import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { ConfirmDialog } from './ConfirmDialog';
import { DateTimeSheet } from './DateTimeSheet';
import { useServices } from '../../store/dependencies';

const DialogContext = createContext(null);

/** Also hosts portals, so that the content of a BottomSheet can open dialogs. */
export function DialogProvider({ children }) {
  const { dateTimePicker } = useServices();
  const [dialog, setDialog] = useState(null);

  const dialogs = useMemo(() => {
    function openDialog(Component, props) {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        function handleResolve(result) {
          setDialog(null);
          resolve(result);
        }
        setDialog(<Component {...props} onResolve={handleResolve} />);
      });
    }
    return {
      confirmAction: (options) => openDialog(ConfirmDialog, options),
      pickDateTime: dateTimePicker.openDialog ?? ((options) => openDialog(DateTimeSheet, options)),
    };
  }, [dateTimePicker]);

  return (
    <DialogContext value={dialogs}>
      <Portal.Host>
        {children}
        {dialog}
      </Portal.Host>
    </DialogContext>
  );
}

/**
 * `confirmAction({ title, message, confirmLabel, cancelLabel?, tone? })` resolves to a boolean.
 * `pickDateTime({ title, mode, value, minimumDate?, maximumDate? })` resolves to a Date or null;
 * `mode` is date, time or datetime.
 */
export function useDialogs() {
  return useContext(DialogContext);
}
