import {View} from 'react-native';
import {InlineNote, ListRow, RowGroup, SectionTitle, SkeletonRows} from '../../components';

/** Stands in for one section of a detail screen while its query is loading, offline or failed. */
export function SectionFallback({title, query}) {
  return (
    <View>
      <SectionTitle title={title} />
      {query.status === 'loading' && <SkeletonRows rowCount={2} />}
      {query.status === 'offline' && (
        <RowGroup>
          <ListRow title="Not available offline" titleTone="muted" />
        </RowGroup>
      )}
      {query.status === 'failed' && (
        <InlineNote
          tone="warning"
          message="Couldn't load this."
          action={{label: 'Try again', onPress: query.refetch}}
        />
      )}
    </View>
  );
}
