import {StyleSheet, View} from 'react-native';
import {AppText, CheckControl, Glyph, Touchable} from '../../components';
import {ACTION_LABELS, SCOPE_LABELS} from '../../config/grantLabels';
import {useTenant} from '../../context/TenantContext';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../theme';
import {listGrantedActions} from './grants';

function ModuleLabel({module, grants, isStacked, isDisabled, onPressScope}) {
  const scope = grants.scopes[module.name];
  const canChangeScope = Boolean(scope) && !isDisabled;
  const hasAccess = listGrantedActions(grants, module).length > 0;
  const scopeLabel = hasAccess ? (SCOPE_LABELS[scope] ?? 'Has access') : 'No access';
  const Container = canChangeScope ? Touchable : View;
  return (
    <Container
      {...(canChangeScope && {
        'aria-label': `${module.title}: ${scopeLabel}`,
        onPress: onPressScope,
      })}
      style={[styles.label, isStacked ? styles.stackedLabel : styles.inlineLabel]}>
      <AppText variant="emphasis" style={styles.title}>
        {module.title}
      </AppText>
      <View style={styles.scope}>
        <AppText variant="detail" tone={canChangeScope ? 'accent' : 'muted'}>
          {scopeLabel}
        </AppText>
        {canChangeScope && <Glyph name="menu-down" size={18} tone="accent" />}
      </View>
    </Container>
  );
}

/** One equal column for each action. `renderCell(action)` returns its content. */
export function ActionColumns({isStacked, renderCell}) {
  return (
    <View style={styles.columns}>
      {Object.keys(ACTION_LABELS).map(action => (
        <View key={action} style={[styles.cell, isStacked && styles.stackedCell]}>
          {renderCell(action)}
        </View>
      ))}
    </View>
  );
}

/** A module's scope and checkboxes: side by side, or one above the other when `isStacked`. */
export function PermissionRow({
  module,
  grants,
  isStacked,
  isDisabled,
  onToggleAction,
  onPressScope,
}) {
  const {hasPermission} = useTenant();
  const renderCell = action =>
    module.actions.includes(action) ? (
      <CheckControl
        label={`${module.title}: ${ACTION_LABELS[action]}`}
        isChecked={listGrantedActions(grants, module).includes(action)}
        isDisabled={isDisabled || !hasPermission(`${module.name}:${action}`)}
        onChange={isChecked => onToggleAction(action, isChecked)}
      />
    ) : (
      <Glyph name="minus" size={12} tone="muted" />
    );

  return (
    <View style={!isStacked && styles.inlineRow}>
      <ModuleLabel
        module={module}
        grants={grants}
        isStacked={isStacked}
        isDisabled={isDisabled}
        onPressScope={onPressScope}
      />
      <ActionColumns isStacked={isStacked} renderCell={renderCell} />
    </View>
  );
}

const styles = StyleSheet.create({
  inlineRow: {flexDirection: 'row', alignItems: 'center'},
  label: {minHeight: MIN_TARGET_SIZE, paddingLeft: SPACING.large, borderRadius: RADII.control},
  inlineLabel: {flex: 1, paddingVertical: 6},
  stackedLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
    paddingRight: SPACING.medium,
  },
  title: {flexShrink: 1},
  scope: {flexDirection: 'row', alignItems: 'center'},
  columns: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.small},
  cell: {width: MIN_TARGET_SIZE, alignItems: 'center'},
  stackedCell: {flexGrow: 1},
});
