import {Page, RecordList} from '../../components';
import {getModule} from '../../navigation/modules';
import {useModuleSearchQuery} from '../../services/api/search';
import {ResultRow} from './ResultRow';

/** Every match of `route.params.search` in `route.params.module`. */
export function ModuleResultsScreen({route}) {
  const {module, search} = route.params;
  const list = useModuleSearchQuery(module, search);
  return (
    <Page title={getModule(module).title}>
      <RecordList
        list={list}
        renderRow={record => <ResultRow module={module} record={record} />}
        getSectionTitle={() => `Matching “${search}”`}
        isFiltered
      />
    </Page>
  );
}
