import {describeError} from '../services/api/describeError';
import {MessageState} from './MessageState';
import {NoAccessState} from './NoAccessState';
import {SkeletonRows} from './SkeletonRows';

/** What to show for a query whose status is not "ready". */
export function QueryFallback({query: {status, error, refetch}}) {
  if (status === 'loading') {
    return <SkeletonRows />;
  }
  if (status === 'offline') {
    return (
      <MessageState
        icon="cloud-off-outline"
        title="Not available offline"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (error.status === 403) {
    return <NoAccessState />;
  }
  if (error.status === 404) {
    return (
      <MessageState
        icon="file-question-outline"
        title="No longer here"
        message={describeError(error)}
      />
    );
  }
  return (
    <MessageState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message={describeError(error)}
      action={{label: 'Try again', onPress: () => refetch()}}
    />
  );
}
