import {MessageState} from './MessageState';

export function NoAccessState() {
  return (
    <MessageState
      icon="lock-outline"
      title="You don't have access to this"
      message="Ask an admin of this organisation to change your role."
    />
  );
}
