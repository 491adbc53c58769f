import {useFormState} from 'react-hook-form';
import {InlineNote} from '../InlineNote';
import {WriteButton} from '../WriteButton';

/** The form's own error above its submit button. `submit` has the props of WriteButton. */
export function FormFooter({form, submit}) {
  const {errors} = useFormState({control: form.control});
  const hasFieldErrors = Object.keys(errors).length > 0;
  return (
    <>
      {Boolean(form.formError) && <InlineNote tone="danger" message={form.formError} />}
      {hasFieldErrors && <InlineNote tone="danger" message="Check the highlighted fields." />}
      <WriteButton {...submit} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
