import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {AppText, Glyph} from '../../components';
import {RADII, SPACING} from '../../theme';

const ACTIVATION_DISTANCE = 14;
const SCROLL_DISTANCE = 10;
const COMMIT_DISTANCE = 88;
const MAX_DISTANCE = 132;

/**
 * Runs `rightAction` or `leftAction` (`{label, icon, color, onCommit}`) when its content is swiped
 * that way. `renderContent(isSwiping)` should ignore presses during a swipe.
 */
export function SwipeActions({leftAction, rightAction, renderContent}) {
  const [translateX] = useState(() => new Animated.Value(0));
  const [direction, setDirection] = useState(null);
  const actions = {left: leftAction, right: rightAction};
  const getDirection = distance => (distance > 0 ? 'right' : 'left');

  // The pan fails once the finger moves vertically, which leaves that touch to the list's scroll.
  const panGesture = usePanGesture({
    enabled: Boolean(leftAction || rightAction),
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onUpdate({translationX}) {
      const limit = actions[getDirection(translationX)] ? MAX_DISTANCE : 0;
      setDirection(getDirection(translationX));
      translateX.setValue(Math.max(-limit, Math.min(translationX, limit)));
    },
    onDeactivate({translationX, canceled}) {
      Animated.spring(translateX, {toValue: 0, bounciness: 0, useNativeDriver: true}).start(
        ({finished}) => finished && setDirection(null),
      );
      if (!canceled && Math.abs(translationX) >= COMMIT_DISTANCE) {
        actions[getDirection(translationX)]?.onCommit();
      }
    },
  });

  const action = actions[direction];
  return (
    <View>
      {action && (
        <View style={[styles.underlay, styles[direction], {backgroundColor: action.color}]}>
          <View style={styles.action}>
            <Glyph name={action.icon} tone="onFill" />
            <AppText variant="label" tone="onFill" maxFontSizeMultiplier={1.2}>
              {action.label}
            </AppText>
          </View>
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={{transform: [{translateX}]}}>
          {renderContent(direction !== null)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    borderRadius: RADII.surface,
  },
  right: {alignItems: 'flex-start'},
  left: {alignItems: 'flex-end'},
  action: {width: COMMIT_DISTANCE, alignItems: 'center', gap: SPACING.tiny},
});
