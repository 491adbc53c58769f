import {DateField} from './DateField';

/** Holds `dueDate`. */
export function DueDateField({form}) {
  return (
    <DateField form={form} name="dueDate" label="Due date" placeholder="No due date" isClearable />
  );
}
