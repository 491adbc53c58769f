import {
  CustomFieldInputs,
  FallbackPage,
  FormPage,
  NoteField,
  SegmentField,
  SuggestionField,
  TextInputField,
} from '../../components';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useAssetCategories, useAssetQuery, useAssetWrites} from '../../services/api/assets';
import {getFormLabels} from '../../utils/formLabels';
import {getConditionChoices} from './getConditionChoices';

function AssetForm({asset, onSaved}) {
  const {createAsset, updateAsset} = useAssetWrites();
  const categories = useAssetCategories();
  const {title, submitLabel, successMessage} = getFormLabels('asset', asset);
  const form = useRecordForm({
    collection: 'assets',
    record: asset,
    schemaName: 'AssetCreate',
    defaultValues: {
      name: asset?.name ?? '',
      tag: asset?.tag ?? '',
      category: asset?.category ?? '',
      serialNumber: asset?.serialNumber ?? '',
      condition: asset?.condition ?? 'good',
      notes: asset?.notes ?? '',
    },
    saveValues: (values, changedValues) =>
      asset ? updateAsset(asset, changedValues) : createAsset(values),
    errorFields: {asset_tag_taken: 'tag', asset_assigned: 'condition'},
    successMessage,
    onSaved,
  });

  return (
    <FormPage form={form} title={title} submit={{label: submitLabel}}>
      <TextInputField
        form={form}
        name="name"
        label="Name"
        placeholder="What is it?"
        autoFocus={!asset}
      />
      <TextInputField
        form={form}
        name="tag"
        label="Tag"
        kind="code"
        placeholder="The code on its label"
      />
      <SuggestionField
        form={form}
        name="category"
        label="Category"
        placeholder="Optional"
        suggestions={categories}
      />
      <TextInputField
        form={form}
        name="serialNumber"
        label="Serial number"
        kind="code"
        placeholder="Optional"
      />
      <SegmentField
        form={form}
        name="condition"
        label="Condition"
        {...getConditionChoices(asset)}
      />
      <NoteField form={form} name="notes" label="Notes" />
      <CustomFieldInputs form={form} />
    </FormPage>
  );
}

/** Edits the asset of `route.params.id`, or creates one without it. */
export function AssetFormScreen({navigation, route}) {
  const id = route.params?.id;
  const query = useAssetQuery(id);
  if (id && !query.data) {
    return <FallbackPage title="Edit asset" query={query} />;
  }
  return <AssetForm asset={query.data} onSaved={() => navigation.goBack()} />;
}
