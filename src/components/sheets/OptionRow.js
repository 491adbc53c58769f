import {Glyph} from '../Glyph';
import {ListRow} from '../ListRow';

/** @param {{option: {value: unknown, label: string, description?: string, leading?: import('react').ReactNode}}} props */
export function OptionRow({option, isSelected, onSelect}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.description}
      leading={option.leading}
      trailing={isSelected && <Glyph name="check" tone="accent" />}
      hasChevron={false}
      onPress={() => onSelect(option)}
    />
  );
}
