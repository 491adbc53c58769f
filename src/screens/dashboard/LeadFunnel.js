import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Rect} from 'react-native-svg';
import {AppText, SectionTitle, Surface, Touchable} from '../../components';
import {LEAD_STATUSES} from '../../config/leadStatuses';
import {MIN_TARGET_SIZE, SPACING, usePalette} from '../../theme';
import {groupDigits} from '../../utils/amounts';
import {formatCount} from '../../utils/text';
import {BAR_RADIUS, BarPlot} from './BarPlot';

const FUNNEL_STATUSES = ['new', 'contacted', 'qualified', 'converted'];
const LABEL_WIDTH = 76;
const DIGIT_WIDTH = 8;
const MAX_FONT_SCALE = 1.4;

/** `items` are the Dashboard's lead counts by status. */
function LeadFunnelContent({items}) {
  const navigation = useNavigation();
  const {chartRamp} = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const stages = FUNNEL_STATUSES.map(status => ({
    status,
    count: items.find(item => item.status === status)?.count ?? 0,
  }));
  const maxCount = Math.max(...stages.map(stage => stage.count));
  const countWidth = groupDigits(maxCount).length * DIGIT_WIDTH + SPACING.medium;
  const plotBounds = {
    top: SPACING.tiny,
    bottom: SPACING.tiny,
    left: SPACING.large + LABEL_WIDTH * fontScale,
    right: SPACING.large + countWidth * fontScale,
  };

  const renderBar = ({bar: {x, y, width, height, dataIndex}}) => (
    <Rect x={x} y={y} width={width} height={height} rx={BAR_RADIUS} fill={chartRamp[dataIndex]} />
  );

  return (
    <View>
      <SectionTitle
        title="Leads"
        action={{label: 'View board', onPress: () => navigation.navigate('Leads', {view: 'board'})}}
      />
      <Surface style={styles.card}>
        <BarPlot
          style={plotBounds}
          orientation="horizontal"
          data={stages}
          xKey="status"
          yKey="count"
          maxValue={maxCount}
          barWidthRatio={0.54}
          renderBar={renderBar}
        />
        {stages.map(({status, count}) => (
          <Touchable
            key={status}
            aria-label={`${LEAD_STATUSES[status].label}: ${formatCount(count, 'lead')}`}
            onPress={() => navigation.navigate('Leads', {view: 'list', status})}
            style={styles.stage}>
            <AppText variant="detail" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {LEAD_STATUSES[status].label}
            </AppText>
            <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.count}>
              {groupDigits(count)}
            </AppText>
          </Touchable>
        ))}
      </Surface>
    </View>
  );
}

export const LeadFunnel = memo(LeadFunnelContent);

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.tiny},
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.large,
  },
  count: {fontVariant: ['tabular-nums']},
});
