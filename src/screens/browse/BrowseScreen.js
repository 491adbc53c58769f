import {
  ListRow,
  MessageState,
  Page,
  RowGroup,
  ScrollBody,
  TenantHeader,
  ToneBadge,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {listPermittedModules} from '../../navigation/modules';
import {useDashboardFigures} from '../../services/api/dashboard';
import {groupDigits} from '../../utils/amounts';
import {getModuleSummary} from './getModuleSummary';

function renderSummary({count, countSuffix = '', badge}) {
  if (badge) {
    return <ToneBadge {...badge} />;
  }
  return count > 0 ? `${groupDigits(count)} ${countSuffix}`.trim() : undefined;
}

export function BrowseScreen({navigation}) {
  const modules = listPermittedModules(useTenant());
  const {data: dashboard, refetch} = useDashboardFigures();
  const sections = [...new Set(modules.map(module => module.section))];

  return (
    <Page isTab header={<TenantHeader />}>
      <ScrollBody onRefresh={refetch}>
        {sections.map(section => (
          <RowGroup key={section} title={section}>
            {modules
              .filter(module => module.section === section)
              .map(({name, title, icon, route}) => (
                <ListRow
                  key={name}
                  title={title}
                  icon={icon}
                  trailing={renderSummary(getModuleSummary(name, dashboard))}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
          </RowGroup>
        ))}
        {modules.length === 0 && (
          <MessageState
            icon="lock-outline"
            title="Nothing to browse yet"
            message="Your role doesn't include any module. Ask an admin of this organisation for access."
          />
        )}
      </ScrollBody>
    </Page>
  );
}
