import {useContext, useLayoutEffect} from 'react';
import {PageRefusalContext} from './layout/PageRefusalContext';
import {MessageState} from './MessageState';

/** Also hides the footer of its Page, whose action the server would refuse too. */
export function NoAccessState() {
  const setIsRefused = useContext(PageRefusalContext);
  useLayoutEffect(() => {
    setIsRefused?.(true);
    return () => setIsRefused?.(false);
  }, [setIsRefused]);

  return (
    <MessageState
      icon="lock-outline"
      title="You don't have access to this"
      message="Ask an admin of this organisation to change your role."
    />
  );
}
