import {ListRow} from './ListRow';

export function ShowMoreRow({onPress}) {
  return <ListRow title="Show more" titleTone="accent" hasChevron={false} onPress={onPress} />;
}
