import {RowGroup} from '../RowGroup';
import {BottomSheet} from './BottomSheet';
import {OptionRow} from './OptionRow';

/** Picks one of a few `options`, then closes. `onSelect` receives the option. */
export function ChoiceSheet({title, subtitle, options, value, onSelect, onClose}) {
  function selectOption(option) {
    onClose();
    onSelect(option);
  }
  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onSelect={selectOption}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
