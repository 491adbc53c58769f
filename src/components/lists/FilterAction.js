import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {hasActiveFilter} from '../../utils/blankValues';
import {ActionButton} from '../ActionButton';
import {ButtonRow} from '../ButtonRow';
import {IconAction} from '../IconAction';
import {BottomSheet} from '../sheets/BottomSheet';

function FilterSheet({filters, renderFields, onApply, onClose}) {
  const form = useForm({defaultValues: filters});
  return (
    <BottomSheet
      title="Filter"
      onClose={onClose}
      footer={
        <ButtonRow>
          <ActionButton label="Clear" variant="secondary" onPress={() => onApply({})} />
          <ActionButton label="Apply" onPress={form.handleSubmit(onApply)} />
        </ButtonRow>
      }>
      {renderFields(form)}
    </BottomSheet>
  );
}

/** The header's filter button and its sheet. `renderFields(form)` returns one form field for each filter. */
export function FilterAction({filters, onChange, renderFields}) {
  const [isOpen, setIsOpen] = useState(false);
  const isActive = hasActiveFilter(filters);

  function applyFilters(newFilters) {
    setIsOpen(false);
    onChange(newFilters);
  }

  return (
    <>
      <IconAction
        icon="filter-variant"
        label={isActive ? 'Filter, active' : 'Filter'}
        hasMarker={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FilterSheet
          filters={filters}
          renderFields={renderFields}
          onApply={applyFilters}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
