export const DAY_STATUSES = {
  late: {label: 'Late', tone: 'warning', section: 'Needs attention'},
  absent: {label: 'Absent', tone: 'danger', section: 'Needs attention'},
  incomplete: {label: 'Incomplete', tone: 'warning', section: 'Needs attention'},
  present: {label: 'Present', tone: 'success', section: 'Present'},
  expected: {label: 'Not in yet', tone: 'neutral', section: 'Not in yet'},
  onLeave: {label: 'On leave', tone: 'info', section: 'On leave'},
  dayOff: {label: 'Day off', tone: 'neutral', section: 'Day off'},
};
