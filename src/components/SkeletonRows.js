import {Fragment} from 'react';
import {View} from 'react-native';
import {createStylesHook, SPACING} from '../theme';
import {RowSeparator} from './RowSeparator';
import {Surface} from './Surface';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%', '66%', '44%'];

export function SkeletonRows({rowCount = TITLE_WIDTHS.length}) {
  const styles = useStyles();
  return (
    <Surface accessible role="progressbar" aria-label="Loading">
      {TITLE_WIDTHS.slice(0, rowCount).map((width, index) => (
        <Fragment key={width}>
          {index > 0 && <RowSeparator />}
          <View style={styles.row}>
            <View style={[styles.bar, {width}]} />
            <View style={[styles.bar, styles.subtitle]} />
          </View>
        </Fragment>
      ))}
    </Surface>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {gap: SPACING.small, padding: SPACING.large},
  bar: {height: 12, borderRadius: 6, backgroundColor: palette.track},
  subtitle: {width: '30%', height: 10},
}));
