import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {SPACING} from '../theme';

export function RowSeparator() {
  return <Divider style={styles.separator} />;
}

const styles = StyleSheet.create({separator: {marginLeft: SPACING.large}});
