import {InlineNote} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useOthersAwayQuery} from '../../services/api/leave';
import {formatDateRange} from '../../utils/dates';
import {formatCount, preventLineBreaks} from '../../utils/text';

const MAX_NAMED_COLLEAGUE_COUNT = 3;

export function OthersAwayNote({request}) {
  const {getScope, today} = useTenant();
  const {data, status} = useOthersAwayQuery(request);
  if (request.isPending) {
    return null;
  }
  if (!data) {
    const message =
      status === 'loading'
        ? 'Checking who else is away…'
        : "Can't check who else is away right now.";
    return <InlineNote tone="neutral" icon="account-clock-outline" message={message} />;
  }
  if (data.totalCount === 0) {
    const group = getScope('leave') === 'all' ? '' : ' in your team';
    return <InlineNote tone="success" message={`Nobody else${group} is away then.`} />;
  }

  const namedColleagues = data.items.slice(0, MAX_NAMED_COLLEAGUE_COUNT);
  const lines = namedColleagues.map(other => {
    const verb = other.status === 'approved' ? 'is also away on' : 'has also asked for';
    return `${other.employeeName} ${verb} ${preventLineBreaks(formatDateRange(other, today))}.`;
  });
  const remainingCount = data.totalCount - namedColleagues.length;
  if (remainingCount > 0) {
    lines.push(`And ${formatCount(remainingCount, 'other request')}.`);
  }
  return <InlineNote icon="account-clock-outline" message={lines.join('\n')} />;
}
