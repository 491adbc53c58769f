import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardInset} from '../../hooks/useKeyboardInset';
import {createStylesHook, SPACING} from '../../theme';
import {Footer} from './Footer';
import {PageRefusalContext} from './PageRefusalContext';
import {PlanBanner} from './PlanBanner';
import {SyncBanner} from './SyncBanner';
import {TitleHeader} from './TitleHeader';

function PageFooter({bottomInset, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.bottom, {paddingBottom: bottomInset}]}>
      <Footer isVisible={useIsFocused()} style={styles.footer}>
        {children}
      </Footer>
    </View>
  );
}

/**
 * The frame of every screen: header, banners, a fixed `toolbar`, the body and a fixed `footer`.
 * `header` replaces the standard header of `title` and `actions`. The footer is hidden while the body
 * shows NoAccessState.
 */
export function Page({title, actions, header, toolbar, footer, isTab = false, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [keyboardInset, handleLayout] = useKeyboardInset();
  const [isRefused, setIsRefused] = useState(false);
  const hasFooter = Boolean(footer) && !isRefused;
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
      <View style={[styles.body, !hasFooter && {paddingBottom: bottomInset}]}>
        <PageRefusalContext value={setIsRefused}>{children}</PageRefusalContext>
      </View>
      {hasFooter && <PageFooter bottomInset={bottomInset}>{footer}</PageFooter>}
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
  bottom: {backgroundColor: palette.card},
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
