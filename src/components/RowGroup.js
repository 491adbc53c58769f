import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {AppText} from './AppText';
import {RowSeparator} from './RowSeparator';
import {SectionTitle} from './SectionTitle';
import {Surface} from './Surface';

/** A titled group of a few rows. Renders nothing without rows. A list that can grow uses RecordList. */
export function RowGroup({title, action, footnote, children}) {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View>
      {Boolean(title) && <SectionTitle title={title} action={action} />}
      <Surface>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowSeparator />}
            {row}
          </Fragment>
        ))}
      </Surface>
      {Boolean(footnote) && (
        <AppText variant="caption" tone="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {paddingHorizontal: SPACING.tiny, paddingTop: SPACING.small},
});
