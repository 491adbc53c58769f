import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow, RowGroup} from '../../components';

function SetupPromptsContent({steps, onHide}) {
  const navigation = useNavigation();
  return (
    <RowGroup
      title="Get started"
      action={{label: 'Hide', accessibilityLabel: 'Hide the first steps', onPress: onHide}}>
      {steps.map(({title, subtitle, icon, route, params}) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          icon={icon}
          onPress={() => navigation.navigate(route, params)}
        />
      ))}
    </RowGroup>
  );
}

export const SetupPrompts = memo(SetupPromptsContent);
