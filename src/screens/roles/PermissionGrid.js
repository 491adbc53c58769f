import {Fragment, useState} from 'react';
import {View} from 'react-native';
import {AppText, RowSeparator, SectionTitle, Surface, useField} from '../../components';
import {ACTION_LABELS, SCOPE_LABELS} from '../../config/grantLabels';
import {useTenant} from '../../context/TenantContext';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {MODULES} from '../../navigation/modules';
import {createStylesHook, SPACING} from '../../theme';
import {notifySuccess} from '../../utils/notifications';
import {grantAction, revokeAction, setScope} from './grants';
import {ActionColumns, PermissionRow} from './PermissionRow';
import {ScopeSheet} from './ScopeSheet';

/** Below this width, a module's title does not fit beside five touch targets. */
const MIN_INLINE_WIDTH = 360;

/** Joins the server's actions and scopes with the app's titles, in the order of Browse. */
function listGridModules(moduleOptions, tenant) {
  return MODULES.filter(module => module.isAvailable?.(tenant) ?? true).map(module => ({
    ...module,
    ...moduleOptions.find(({name}) => name === module.name),
  }));
}

function ColumnHeadings({isStacked}) {
  const styles = useStyles();
  const renderCell = action => (
    <AppText variant="caption" tone="secondary" allowFontScaling={false} style={styles.heading}>
      {ACTION_LABELS[action]}
    </AppText>
  );
  return (
    <View aria-hidden style={[styles.headings, !isStacked && styles.inlineHeadings]}>
      <ActionColumns isStacked={isStacked} renderCell={renderCell} />
    </View>
  );
}

function describeWidening(module, action, scope) {
  const reason =
    module.name === 'payroll'
      ? "so they will see everyone's pay"
      : `because ${ACTION_LABELS[action]} needs more than their own records`;
  return `${module.title} is now set to “${SCOPE_LABELS[scope]}”, ${reason}.`;
}

/**
 * The form field `grants`, as one grid of modules and actions for each section. The field is
 * undefined until the first edit, so that the grid follows `baseGrants` when a cached role is refetched.
 */
export function PermissionGrid({form, baseGrants, moduleOptions, isDisabled}) {
  const {role: editorRole, tenant} = useTenant();
  const {value: grants = baseGrants, onChange} = useField({form, name: 'grants'});
  const [scopeModule, setScopeModule] = useState(null);
  const isStacked = useIsNarrow(MIN_INLINE_WIDTH);
  const modules = listGridModules(moduleOptions, tenant);
  const sections = [...new Set(modules.map(module => module.section))];

  function toggleAction(module, action, isGranted) {
    const newGrants = isGranted
      ? grantAction(grants, module, action, editorRole)
      : revokeAction(grants, module, action);
    const previousScope = grants.scopes[module.name] ?? module.defaultScope;
    const scope = newGrants.scopes[module.name];
    if (previousScope === 'own' && scope && scope !== 'own') {
      notifySuccess(describeWidening(module, action, scope));
    }
    onChange(newGrants);
  }

  function selectScope(scope) {
    onChange(setScope(grants, scopeModule, scope));
    setScopeModule(null);
  }

  return (
    <>
      {sections.map(section => (
        <View key={section}>
          <SectionTitle title={section} />
          <Surface>
            <ColumnHeadings isStacked={isStacked} />
            {modules
              .filter(module => module.section === section)
              .map((module, index) => (
                <Fragment key={module.name}>
                  {index > 0 && <RowSeparator />}
                  <PermissionRow
                    module={module}
                    grants={grants}
                    isStacked={isStacked}
                    isDisabled={isDisabled}
                    onToggleAction={(action, isGranted) => toggleAction(module, action, isGranted)}
                    onPressScope={() => setScopeModule(module)}
                  />
                </Fragment>
              ))}
          </Surface>
        </View>
      ))}
      {scopeModule && (
        <ScopeSheet
          module={scopeModule}
          grants={grants}
          onSelect={selectScope}
          onClose={() => setScopeModule(null)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(palette => ({
  headings: {
    paddingVertical: SPACING.small,

    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  inlineHeadings: {alignItems: 'flex-end'},
  // Wider than its column, so that "Approve" stays on one line in every system font.
  heading: {width: 56, fontSize: 11, textAlign: 'center'},
}));
