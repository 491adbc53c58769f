import {MemberField} from './MemberField';

/** Holds `assigneeId`. Takes the props of SheetField. */
export function AssigneeField(props) {
  return <MemberField name="assigneeId" label="Assignee" noneLabel="Unassigned" {...props} />;
}
