import {capitalizeText} from './text';

/** The words of the form that edits `record`, or creates one without it. */
export function getFormLabels(noun, record) {
  return {
    title: `${record ? 'Edit' : 'New'} ${noun}`,
    submitLabel: `${record ? 'Save' : 'Add'} ${noun}`,
    successMessage: `${capitalizeText(noun)} ${record ? 'saved' : 'added'}`,
  };
}
