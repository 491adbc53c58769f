import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';

// BarChart has no padding option. This is what it leaves around the plot when its labels are empty.
const CHART_PADDING = {top: 18, right: 14, bottom: 34, left: 10};
const CHART_THEME = {background: 'transparent', plotBackground: 'transparent'};
export const BAR_RADIUS = 4;

const formatEmptyLabel = () => '';

/**
 * The bars of a BarChart, filling the area that `style` positions. It is decorative: the caller
 * draws the labels and touch targets, which then follow the phone's text size and screen reader.
 */
export function BarPlot({style, maxValue, ...chartProps}) {
  const [size, setSize] = useState(null);
  const {top, right, bottom, left} = CHART_PADDING;
  return (
    <View
      aria-hidden
      style={[styles.plot, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {size?.width > 0 && (
        <View style={styles.chart}>
          <BarChart
            width={size.width + left + right}
            height={size.height + top + bottom}
            theme={CHART_THEME}
            yDomain={[0, maxValue || 1]}
            barRadius={BAR_RADIUS}
            legend={false}
            showHorizontalGridLines={false}
            showXAxisLabels={false}
            showYAxisLabels={false}
            formatXLabel={formatEmptyLabel}
            formatYLabel={formatEmptyLabel}
            {...chartProps}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {position: 'absolute', pointerEvents: 'none', overflow: 'hidden'},
  chart: {position: 'absolute', top: -CHART_PADDING.top, left: -CHART_PADDING.left},
});
