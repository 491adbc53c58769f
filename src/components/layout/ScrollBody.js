import {StyleSheet} from 'react-native';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {SPACING} from '../../theme';
import {FormScrollView} from '../forms/FormScrollView';

/** The scrolling body of a Page, with even spacing between its children. */
export function ScrollBody({onRefresh, ...props}) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <FormScrollView
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.large, padding: SPACING.large, paddingBottom: SPACING.section},
});
