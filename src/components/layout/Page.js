import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardInset} from '../../hooks/useKeyboardInset';
import {createStylesHook, SPACING} from '../../theme';
import {PlanBanner} from './PlanBanner';
import {SyncBanner} from './SyncBanner';
import {TitleHeader} from './TitleHeader';

/**
 * The frame of every screen: header, banners, a fixed `toolbar`, the body and a fixed `footer`.
 * `header` replaces the standard header of `title` and `actions`.
 */
export function Page({title, actions, header, toolbar, footer, isTab = false, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [keyboardInset, handleLayout] = useKeyboardInset();
  const bottomInset = isTab || keyboardInset > 0 ? 0 : insets.bottom;

  // Android draws edge to edge, so its window does not resize for the keyboard either.
  return (
    <View onLayout={handleLayout} style={[styles.page, {paddingBottom: keyboardInset}]}>
      <View style={[styles.top, {paddingTop: insets.top}]}>
        {header ?? <TitleHeader title={title} actions={actions} canGoBack={!isTab} />}
        <SyncBanner />
        <PlanBanner />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      <View style={[styles.body, !footer && {paddingBottom: bottomInset}]}>{children}</View>
      {footer && (
        <View style={[styles.footer, {paddingBottom: bottomInset + SPACING.medium}]}>{footer}</View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  page: {flex: 1, backgroundColor: palette.page},
  top: {backgroundColor: palette.card, borderBottomWidth: 1, borderBottomColor: palette.hairline},
  toolbar: {
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.small,
  },
  body: {flex: 1},
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.medium,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
