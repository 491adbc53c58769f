import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {BottomSheet} from '../sheets/BottomSheet';
import {DiscardSheet} from '../sheets/DiscardSheet';
import {FormFooter} from './FormFooter';

/** A short form in a sheet. It asks before changes are discarded. `submit` has the props of WriteButton; without it, `footer` shows. */
export function FormSheet({form, submit, footer, onClose, children, ...sheetProps}) {
  const {isDirty} = useFormState({control: form.control});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <BottomSheet
      {...sheetProps}
      onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
      footer={submit ? <FormFooter form={form} submit={submit} /> : footer}>
      {children}
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </BottomSheet>
  );
}
