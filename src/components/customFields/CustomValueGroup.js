import {useCustomFieldsQuery} from '../../services/api/customFields';
import {formatCustomValue} from '../../utils/customValues';
import {RowGroup} from '../RowGroup';
import {ValueRow} from '../ValueRow';

/** The custom values of `record`. Renders nothing when `collection` has no active field. */
export function CustomValueGroup({collection, record}) {
  const fields = useCustomFieldsQuery(collection).data ?? [];
  return (
    <RowGroup title="More details">
      {fields
        .filter(field => !field.isArchived)
        .map(field => (
          <ValueRow
            key={field.id}
            label={field.label}
            value={formatCustomValue(field, record.customFields?.[field.id])}
          />
        ))}
    </RowGroup>
  );
}
