import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {FigureStrip} from '../../components';
import {useTenant} from '../../context/TenantContext';

/** `dashboard` is undefined until it loads, and the figures then show dashes. */
function WorkFiguresContent({dashboard}) {
  const navigation = useNavigation();
  const {hasPermission} = useTenant();
  const figures = [
    hasPermission('tasks:view') && {
      label: 'Open tasks',
      value: dashboard?.tasks?.openCount,
      onPress: () => navigation.navigate('Tasks', {view: 'all'}),
    },
    hasPermission('tickets:view') && {
      label: 'Open tickets',
      value: dashboard?.tickets?.openCount,
      onPress: () => navigation.navigate('Tickets'),
    },
    hasPermission('leave:view') && {
      label: 'Pending leave',
      value: dashboard?.leave?.pendingCount,
      tone: 'warning',
      onPress: () => navigation.navigate('Leave', {view: 'pending'}),
    },
  ].filter(Boolean);
  return figures.length > 0 ? <FigureStrip figures={figures} /> : null;
}

export const WorkFigures = memo(WorkFiguresContent);
