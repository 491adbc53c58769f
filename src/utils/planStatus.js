import {formatCount, joinDetails} from './text';

/** Returns the props of a StatusIndicator for a tenant or a subscription. */
export function describePlanStatus({planStatus, planDaysLeft}) {
  const daysLeft = planDaysLeft && `${formatCount(planDaysLeft, 'day')} left`;
  return {
    active: {label: joinDetails('Active', daysLeft), tone: 'success'},
    grace: {label: joinDetails('Grace', daysLeft), tone: 'warning'},
    expired: {label: 'Expired · read-only', tone: 'danger'},
  }[planStatus];
}

export function describeSeats({seatsUsed, seatLimit}) {
  return `${seatsUsed} of ${seatLimit} seats`;
}

export function hasFreeSeat(tenant) {
  return tenant.seatsUsed < tenant.seatLimit;
}
