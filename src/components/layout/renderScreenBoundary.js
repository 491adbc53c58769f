import {ErrorBoundary} from '../ErrorBoundary';
import {MessageState} from '../MessageState';
import {Page} from './Page';

/** A navigator's `screenLayout`. A screen that throws leaves the other screens usable. */
export function renderScreenBoundary({children}) {
  return (
    <ErrorBoundary
      renderFallback={retry => (
        <Page title="Firmstead">
          <MessageState
            icon="alert-circle-outline"
            title="Couldn't show this screen"
            message="Everything that you saved is safe."
            action={{label: 'Try again', onPress: retry}}
          />
        </Page>
      )}>
      {children}
    </ErrorBoundary>
  );
}
