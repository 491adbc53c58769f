import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {RecordList} from '../lists/RecordList';
import {SearchInput} from '../SearchInput';
import {BottomSheet} from './BottomSheet';
import {OptionRow} from './OptionRow';

/**
 * Picks one of many options, then closes. `optionsQuery` is a query state whose `data` holds the
 * options that match `search`. `noneLabel` adds an option with value null.
 */
export function SearchSheet({
  title,
  optionsQuery,
  search,
  onSearch,
  noneLabel,
  value,
  onSelect,
  onClose,
}) {
  function selectOption(option) {
    onClose();
    onSelect(option);
  }
  const noneOptions = noneLabel && !search ? [{value: null, label: noneLabel}] : [];
  const list = {...optionsQuery, data: optionsQuery.data && [...noneOptions, ...optionsQuery.data]};

  return (
    <BottomSheet title={title} onClose={onClose} hasOwnList>
      <View style={styles.search}>
        <SearchInput label="Search" onSearch={onSearch} />
      </View>
      <RecordList
        list={list}
        isFiltered={Boolean(search)}
        emptyState={{icon: 'tray', title: 'Nothing to choose from yet'}}
        getKey={option => String(option.value)}
        renderRow={option => (
          <OptionRow option={option} isSelected={option.value === value} onSelect={selectOption} />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.large, paddingTop: SPACING.tiny},
});
