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
import {useAssetCategories, useAssetsQuery} from '../../services/api/assets';
import {hasActiveFilter} from '../../utils/blankValues';
import {listLabelOptions} from '../../utils/labels';
import {ANY_OPTION, listOptions} from '../../utils/options';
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

export function AssetListScreen({navigation}) {
  const {hasPermission, getScope} = useTenant();
  const canCreate = hasPermission('assets:create');
  const [view, setView] = useState('all');
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const list = useAssetsQuery({...filters, isAssigned: VIEWS[view].isAssigned, search});
  const categories = useAssetCategories();

  const renderFilterFields = form => (
    <>
      <SegmentField
        form={form}
        name="condition"
        label="Condition"
        options={[ANY_OPTION, ...listOptions(ASSET_CONDITIONS)]}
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
        renderRow={asset => <AssetRow asset={asset} />}
        isFiltered={hasActiveFilter({...filters, search})}
        emptyState={{
          icon: 'laptop',
          title: VIEWS[view].emptyTitle,
          message: view === 'all' ? getEmptyMessage(canCreate, getScope('assets')) : undefined,
        }}
      />
    </Page>
  );
}
