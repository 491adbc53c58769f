import {useFormState} from 'react-hook-form';
import {Page} from '../layout/Page';
import {ScrollBody} from '../layout/ScrollBody';
import {DiscardGuard} from './DiscardGuard';
import {FormFooter} from './FormFooter';

/** A long form on a page of its own. `submit` has the props of WriteButton. */
export function FormPage({form, title, actions, submit, children}) {
  const {isDirty} = useFormState({control: form.control});
  return (
    <Page
      title={title}
      actions={actions}
      footer={submit && <FormFooter form={form} submit={submit} />}>
      <ScrollBody>{children}</ScrollBody>
      <DiscardGuard hasChanges={isDirty && !form.isSaved} />
    </Page>
  );
}
