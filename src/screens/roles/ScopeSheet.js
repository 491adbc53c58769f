import {BottomSheet, ListRow, OptionRow, RowGroup} from '../../components';
import {ACTION_LABELS, EXCEEDS_OWN_ACCESS, SCOPE_LABELS} from '../../config/grantLabels';
import {useTenant} from '../../context/TenantContext';
import {holdsScope, listExcludedActions} from './grants';

const OWN_SCOPE_DESCRIPTIONS = {
  employees: 'Only their own employee record.',
  attendance: 'Only their own attendance.',
  leave: 'Only their own leave.',
  payroll: 'Only their own finalised payslips, to view.',
  documents: 'Only their own documents.',
  leads: 'Only leads that they own or added.',
  projects: 'Only projects that they belong to or added.',
  tasks: 'Only tasks that they are assigned or added.',
  tickets: 'Only tickets that they are assigned or added.',
  assets: 'Only assets that they hold or added.',
};

function describeScope(grants, module, scope) {
  if (scope === 'team') {
    return "Their own and their direct reports'.";
  }
  if (scope === 'all') {
    return module.name === 'payroll'
      ? 'Every run, payslip and salary.'
      : 'Everything in the organisation.';
  }
  const excludedLabels = listExcludedActions(grants, module, scope).map(
    action => ACTION_LABELS[action],
  );
  const warning = excludedLabels.length > 0 ? ` Turns off ${excludedLabels.join(', ')}.` : '';
  return `${OWN_SCOPE_DESCRIPTIONS[module.name]}${warning}`;
}

export function ScopeSheet({module, grants, onSelect, onClose}) {
  const {role: editorRole} = useTenant();
  return (
    <BottomSheet title={module.title} subtitle="Whose records can they reach?" onClose={onClose}>
      <RowGroup>
        {module.scopes.map(scope =>
          holdsScope(editorRole, module.name, scope) ? (
            <OptionRow
              key={scope}
              option={{
                label: SCOPE_LABELS[scope],
                description: describeScope(grants, module, scope),
              }}
              isSelected={scope === grants.scopes[module.name]}
              onSelect={() => onSelect(scope)}
            />
          ) : (
            <ListRow
              key={scope}
              title={SCOPE_LABELS[scope]}
              titleTone="muted"
              subtitle={EXCEEDS_OWN_ACCESS}
            />
          ),
        )}
      </RowGroup>
    </BottomSheet>
  );
}
