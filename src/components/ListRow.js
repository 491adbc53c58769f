import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Touchable} from './Touchable';

/**
 * A row of a group or a list.
 * `subtitle` and `trailing` take text or an element. `icon` is a shortcut for `leading`.
 * `control` is a separate touch target before the row, such as a checkbox.
 * The title and subtitle are cut after two lines, unless `showsFullText`.
 * Further props, such as `role`, go to the pressable area.
 */
export function ListRow({
  title,
  titleTone = 'primary',
  titleStyle,
  subtitle,
  icon,
  leading,
  control,
  trailing,
  showsFullText = false,
  onPress,
  hasChevron = Boolean(onPress),
  ...pressableProps
}) {
  const Container = onPress ? Touchable : View;
  const maxLineCount = showsFullText ? undefined : 2;
  const isText = value => typeof value === 'string' || typeof value === 'number';
  return (
    <View style={styles.row}>
      {control && <View style={styles.control}>{control}</View>}
      <Container
        {...(onPress && {onPress: () => onPress(), ...pressableProps})}
        style={[styles.content, control && styles.contentAfterControl]}>
        {icon ? (
          <Glyph name={icon} tone={titleTone === 'primary' ? 'secondary' : titleTone} />
        ) : (
          leading
        )}
        <View style={styles.text}>
          <AppText
            variant="emphasis"
            tone={titleTone}
            numberOfLines={maxLineCount}
            style={titleStyle}>
            {title}
          </AppText>
          {isText(subtitle)
            ? subtitle !== '' && (
                <AppText variant="detail" tone="secondary" numberOfLines={maxLineCount}>
                  {subtitle}
                </AppText>
              )
            : subtitle}
        </View>
        {isText(trailing) ? (
          <AppText tone="secondary" style={styles.value}>
            {trailing}
          </AppText>
        ) : (
          trailing
        )}
        {hasChevron && (
          <View style={styles.chevron}>
            <Glyph name="chevron-right" size={20} tone="muted" />
          </View>
        )}
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  control: {paddingLeft: 6},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 52,
    paddingHorizontal: SPACING.large,
    paddingVertical: 9,
  },
  contentAfterControl: {paddingLeft: 2},
  text: {flex: 1},
  value: {maxWidth: '55%', textAlign: 'right', fontVariant: ['tabular-nums']},
  chevron: {marginHorizontal: -SPACING.tiny},
});
