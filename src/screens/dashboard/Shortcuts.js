import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow, RowGroup} from '../../components';

function ShortcutsContent({shortcuts}) {
  const navigation = useNavigation();
  return (
    <RowGroup title="Shortcuts">
      {shortcuts.map(({title, icon, route, params}) => (
        <ListRow
          key={route}
          title={title}
          icon={icon}
          onPress={() => navigation.navigate(route, params)}
        />
      ))}
    </RowGroup>
  );
}

export const Shortcuts = memo(ShortcutsContent);
