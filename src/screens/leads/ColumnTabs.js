import {useEffect, useRef} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {AppText, StatusIndicator, Touchable} from '../../components';
import {LEAD_STATUSES} from '../../config/leadStatuses';
import {useTenant} from '../../context/TenantContext';
import {createStylesHook, SPACING} from '../../theme';
import {formatAmount, groupDigits} from '../../utils/amounts';

/** The heading of each board column, with its count and total value. A total that did not load is a dash. */
export function ColumnTabs({totals, selectedStatus, onSelect}) {
  const styles = useStyles();
  const {tenant} = useTenant();
  const windowWidth = useWindowDimensions().width;
  const scrollView = useRef(null);
  const centresByStatus = useRef({});

  function centreSelectedTab() {
    const centre = centresByStatus.current[selectedStatus] ?? 0;
    scrollView.current.scrollTo({x: Math.max(0, centre - windowWidth / 2)});
  }
  useEffect(centreSelectedTab, [selectedStatus, windowWidth]);

  function renderTab([status, {label, tone}]) {
    const total = totals?.find(item => item.status === status);
    const isSelected = status === selectedStatus;
    function storeCentre({nativeEvent: {layout}}) {
      centresByStatus.current[status] = layout.x + layout.width / 2;
      if (isSelected) {
        centreSelectedTab();
      }
    }
    return (
      <Touchable
        key={status}
        role="tab"
        aria-selected={isSelected}
        onLayout={storeCentre}
        onPress={() => onSelect(status)}
        style={[styles.tab, isSelected && styles.selectedTab]}>
        <StatusIndicator
          label={total ? `${label} · ${groupDigits(total.count)}` : label}
          tone={tone}
        />
        <AppText variant="emphasis" tone={isSelected ? 'primary' : 'secondary'}>
          {total ? formatAmount(total.totalValue, tenant, {isRounded: true}) : '–'}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <View role="tablist" aria-label="Columns" style={styles.tabs}>
          {Object.entries(LEAD_STATUSES).map(renderTab)}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  strip: {backgroundColor: palette.card, borderBottomWidth: 1, borderBottomColor: palette.hairline},
  tabs: {flexDirection: 'row', paddingHorizontal: SPACING.tiny},
  tab: {
    minWidth: 96,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    alignItems: 'center',
    borderBottomWidth: 2,
    borderBottomColor: palette.card,
  },
  selectedTab: {borderBottomColor: palette.tones.accent.marker},
}));
