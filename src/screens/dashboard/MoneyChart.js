import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {AppText, SectionTitle, StatusIndicator, Surface, Touchable} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {createStylesHook, MIN_TARGET_SIZE, RADII, SPACING, usePalette} from '../../theme';
import {formatAmount} from '../../utils/amounts';
import {formatCalendarDate} from '../../utils/dates';
import {BarPlot} from './BarPlot';

const PLOT_HEIGHT = 84;

/** The legend, which also gives the totals of `month` and opens their entries. */
function MonthLegend({month}) {
  const navigation = useNavigation();
  const styles = useStyles();
  const {tenant} = useTenant();
  const monthName = formatCalendarDate(month.from, 'MMMM');

  function renderTotal({kind, direction, tone}) {
    const label = `${formatAmount(month[kind], tenant, {isRounded: true})} ${direction}`;
    return (
      <Touchable
        aria-label={`${label}, ${monthName}`}
        onPress={() => navigation.navigate('Ledger', {kind, from: month.from, to: month.to})}
        style={styles.total}>
        <StatusIndicator label={label} tone={tone} />
      </Touchable>
    );
  }

  return (
    <View style={styles.legend}>
      <View style={styles.totals}>
        {renderTotal({kind: 'income', direction: 'in', tone: 'accent'})}
        {renderTotal({kind: 'expense', direction: 'out', tone: 'neutral'})}
      </View>
      <AppText variant="detail" tone="secondary" style={styles.monthName}>
        {monthName}
      </AppText>
    </View>
  );
}

/** `months` are the Dashboard's monthly totals, oldest first. */
function MoneyChartContent({months}) {
  const navigation = useNavigation();
  const palette = usePalette();
  const styles = useStyles();
  const {tenant} = useTenant();
  const points = months.map(({month, income, expense}) => ({
    month,
    income: Number(income),
    expense: Number(expense),
  }));
  const describeMonth = ({from, income, expense}) =>
    `${formatCalendarDate(from, 'MMMM yyyy')}: ${formatAmount(income, tenant)} in, ${formatAmount(expense, tenant)} out`;

  return (
    <View>
      <SectionTitle
        title="Income and expenses"
        action={{label: 'View entries', onPress: () => navigation.navigate('Ledger')}}
      />
      <Surface style={styles.card}>
        <MonthLegend month={months[months.length - 1]} />
        <View style={styles.columns}>
          <BarPlot
            style={styles.plot}
            data={points}
            xKey="month"
            series={[
              {yKey: 'income', color: palette.tones.accent.marker},
              {yKey: 'expense', color: palette.chartComparison},
            ]}
            maxValue={Math.max(...points.flatMap(point => [point.income, point.expense]))}
            barWidthRatio={0.68}
            barGapRatio={0.08}
          />
          {months.map(month => (
            <Touchable
              key={month.month}
              aria-label={describeMonth(month)}
              onPress={() => navigation.navigate('Ledger', {from: month.from, to: month.to})}
              style={styles.column}>
              <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
                {formatCalendarDate(month.from, 'MMM')}
              </AppText>
            </Touchable>
          ))}
        </View>
      </Surface>
    </View>
  );
}

export const MoneyChart = memo(MoneyChartContent);

const useStyles = createStylesHook(palette => ({
  card: {paddingHorizontal: SPACING.small, paddingBottom: SPACING.small},
  legend: {flexDirection: 'row', alignItems: 'flex-start'},
  totals: {flex: 1, flexDirection: 'row', flexWrap: 'wrap'},
  total: {justifyContent: 'center', minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.small},
  monthName: {lineHeight: MIN_TARGET_SIZE, paddingRight: SPACING.small},
  columns: {flexDirection: 'row'},
  plot: {
    top: 0,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  column: {
    flex: 1,
    alignItems: 'center',
    paddingTop: PLOT_HEIGHT + SPACING.tiny,
    paddingBottom: SPACING.tiny,
    borderRadius: RADII.badge,
  },
}));
