import {useState} from 'react';
import {
  ChoiceField,
  FilterAction,
  Page,
  RecordList,
  SearchInput,
  SegmentedTabs,
  SegmentField,
  TransferMenu,
  WriteButton,
} from '../../components';
import {ASSET_CONDITIONS} from '../../config/assetConditions';
import {useTenant} from '../../context/TenantContext';
import {useListFilters} from '../../hooks/useListFilters';
import {useAssetCategories, useAssetsQuery} from '../../services/api/assets';
import {listLabelOptions} from '../../utils/labels';
import {listOptions} from '../../utils/options';
import {AssetRow} from './AssetRow';

const VIEWS = {
  all: {label: 'All', emptyTitle: 'No assets yet'},
  assigned: {label: 'Assigned', isAssigned: true, emptyTitle: 'No assigned assets'},
  unassigned: {label: 'Unassigned', isAssigned: false, emptyTitle: 'No unassigned assets'},
};

function getEmptyMessage(canCreate, scope) {
  if (canCreate) {
    return 'Add laptops, phones and other equipment to know who has what.';
  }
  return scope === 'all' ? undefined : 'Equipment shows here once it is assigned to you.';
}

const renderAssetRow = asset => <AssetRow asset={asset} />;

export function AssetListScreen({navigation}) {
  const {hasPermission, getScope} = useTenant();
  const canCreate = hasPermission('assets:create');
  const [view, setView] = useState('all');
  const {filters, setFilters, setSearch, criteria, isFiltered} = useListFilters();
  const list = useAssetsQuery({...criteria, isAssigned: VIEWS[view].isAssigned});
  const categories = useAssetCategories();

  const renderFilterFields = form => (
    <>
      <SegmentField
        form={form}
        name="condition"
        label="Condition"
        noneLabel="Any"
        options={listOptions(ASSET_CONDITIONS)}
      />
      <ChoiceField
        form={form}
        name="category"
        label="Category"
        noneLabel="Any"
        options={listLabelOptions(categories)}
      />
    </>
  );

  return (
    <Page
      title="Assets"
      actions={
        <>
          <FilterAction filters={filters} onChange={setFilters} renderFields={renderFilterFields} />
          <TransferMenu list={list} />
        </>
      }
      toolbar={
        <>
          <SearchInput label="Search assets" onSearch={setSearch} />
          <SegmentedTabs options={listOptions(VIEWS)} value={view} onChange={setView} />
        </>
      }
      footer={
        canCreate && (
          <WriteButton
            label="New asset"
            icon="plus"
            onPress={() => navigation.navigate('AssetForm')}
          />
        )
      }>
      <RecordList
        key={view}
        list={list}
        renderRow={renderAssetRow}
        isFiltered={isFiltered}
        emptyState={{
          icon: 'laptop',
          title: VIEWS[view].emptyTitle,
          message: view === 'all' ? getEmptyMessage(canCreate, getScope('assets')) : undefined,
        }}
      />
    </Page>
  );
}
