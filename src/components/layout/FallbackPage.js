import {QueryFallback} from '../QueryFallback';
import {Page} from './Page';
import {ScrollBody} from './ScrollBody';

/** The whole screen while the query that it needs is loading, offline or failed. */
export function FallbackPage({title, query}) {
  return (
    <Page title={title}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Page>
  );
}
