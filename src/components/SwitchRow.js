import {Switch} from 'react-native';
import {usePalette} from '../theme';
import {ListRow} from './ListRow';

export function SwitchRow({title, subtitle, icon, isOn, onChange, isDisabled = false}) {
  const palette = usePalette();
  return (
    <ListRow
      title={title}
      titleTone={isDisabled ? 'muted' : 'primary'}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={palette.onFill}
          activeThumbColor={palette.onFill}
          trackColor={{false: palette.controlOutline, true: palette.accentFill}}
        />
      }
    />
  );
}
