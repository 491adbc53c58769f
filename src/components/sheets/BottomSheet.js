import {useEffect, useState} from 'react';
import {Animated, Easing, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsContentHidden} from '../../context/AppLockContext';
import {useKeyboardInset} from '../../hooks/useKeyboardInset';
import {createStylesHook, RADII, SPACING} from '../../theme';
import {AppText} from '../AppText';
import {FormScrollView} from '../forms/FormScrollView';
import {IconAction} from '../IconAction';
import {Footer} from '../layout/Footer';
import {PageRefusalContext} from '../layout/PageRefusalContext';
import {LockCover} from '../lock/LockCover';
import {ToastHost} from '../ToastHost';
import {SheetWindow} from './SheetWindow';

const ENTRANCE_DURATION_MS = 200;
const ENTRANCE_DISTANCE = 120;

function useEntranceProgress() {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [progress]);
  return progress;
}

/**
 * Open while mounted, and above the sheets that mounted earlier. On iOS it is also above the share
 * sheet and the file picker, so close it before opening one of those.
 * `header` replaces `title` and `subtitle`. With `hasOwnList` the sheet is tall and its children scroll themselves.
 */
export function BottomSheet({
  title,
  subtitle,
  header,
  footer,
  onClose,
  hasOwnList = false,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [keyboardInset, handleLayout] = useKeyboardInset();
  const isHidden = useIsContentHidden();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRANCE_DISTANCE, 0],
  });
  const paddingBottom = keyboardInset > 0 ? 0 : insets.bottom;

  return (
    <SheetWindow label={isHidden ? 'Locked' : title} onRequestClose={() => !isHidden && onClose()}>
      <LockCover>
        <Animated.View style={[styles.scrim, {opacity: progress}]} />
        <View onLayout={handleLayout} style={[styles.container, {paddingBottom: keyboardInset}]}>
          <Pressable
            accessible={false}
            focusable={false}
            onPress={onClose}
            style={[styles.dismissArea, {minHeight: insets.top + SPACING.section}]}
          />
          <Animated.View
            style={[
              styles.sheet,
              hasOwnList && styles.tallSheet,
              {paddingBottom, transform: [{translateY}]},
            ]}>
            <View style={styles.header}>
              <View style={styles.heading}>
                {header ?? (
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                )}
                {Boolean(subtitle) && (
                  <AppText variant="detail" tone="secondary">
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconAction icon="close" label="Close" tone="secondary" onPress={onClose} />
            </View>
            {/* A refusal in the sheet says nothing about the page that opened it. */}
            <PageRefusalContext value={null}>
              {hasOwnList ? (
                children
              ) : (
                <FormScrollView contentContainerStyle={styles.content} bounces={false}>
                  {children}
                </FormScrollView>
              )}
            </PageRefusalContext>
            <Footer style={[styles.footer, footer && styles.filledFooter]}>{footer}</Footer>
          </Animated.View>
        </View>
        <ToastHost />
      </LockCover>
    </SheetWindow>
  );
}

const useStyles = createStylesHook(palette => ({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: palette.scrim,
  },
  container: {flex: 1},
  dismissArea: {flex: 1},
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  tallSheet: {height: '85%'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.large,
    paddingRight: SPACING.small,
    paddingTop: SPACING.medium,
  },
  heading: {flex: 1, paddingVertical: SPACING.tiny},
  content: {gap: SPACING.large, paddingHorizontal: SPACING.large, paddingVertical: SPACING.small},
  footer: {gap: SPACING.small, paddingHorizontal: SPACING.large, paddingBottom: SPACING.medium},
  filledFooter: {paddingTop: SPACING.small},
}));
