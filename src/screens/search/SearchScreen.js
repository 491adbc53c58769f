import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  InlineNote,
  MessageState,
  Page,
  QueryFallback,
  RowGroup,
  ScrollBody,
  SearchInput,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {getModule} from '../../navigation/modules';
import {listSearchableModules, useSearchQuery} from '../../services/api/search';
import {ResultRow} from './ResultRow';

function SearchPrompt() {
  const titles = listSearchableModules(useTenant()).map(module =>
    getModule(module).title.toLowerCase(),
  );
  const titleList = titles.join(', ').replace(/, (?=[^,]*$)/, ' and ');
  return (
    <MessageState
      icon="magnify"
      title="Find a record"
      message={`Type a word or part of one to search ${titleList}.`}
    />
  );
}

function ResultGroup({group: {module, items, hasMore}, search}) {
  const navigation = useNavigation();
  const {title} = getModule(module);
  const moreAction = {
    label: 'See all',
    accessibilityLabel: `See all matching ${title.toLowerCase()}`,
    onPress: () => navigation.navigate('ModuleResults', {module, search}),
  };
  return (
    <RowGroup title={title} action={hasMore && moreAction}>
      {items.map(record => (
        <ResultRow key={record.id} module={module} record={record} />
      ))}
    </RowGroup>
  );
}

function SearchResults({search}) {
  const query = useSearchQuery(search);
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      {query.isFromCache && (
        <InlineNote icon="cellphone" message="Searching only what is saved on this phone." />
      )}
      {query.data.length === 0 && (
        <MessageState
          icon="magnify"
          title="No matches"
          message="Check the spelling, or try fewer words."
        />
      )}
      {query.data.map(group => (
        <ResultGroup key={group.module} group={group} search={search} />
      ))}
    </>
  );
}

export function SearchScreen() {
  const [search, setSearch] = useState('');
  return (
    <Page
      title="Search"
      toolbar={<SearchInput label="Search all records" onSearch={setSearch} autoFocus />}>
      <ScrollBody keyboardDismissMode="on-drag">
        {search ? <SearchResults search={search} /> : <SearchPrompt />}
      </ScrollBody>
    </Page>
  );
}
