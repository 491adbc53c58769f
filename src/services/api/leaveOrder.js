import {compareBy, compareDescendingBy} from '../../utils/comparators';

const getSortKey = request => `${request.start} ${request.id}`;

export const compareEarliestFirst = compareBy(getSortKey);

export function isUpcoming(request, today) {
  return request.start > today;
}

/** The server's order: upcoming requests from the soonest, then the others from the latest. */
export function sortUpcomingFirst(requests, today) {
  return [
    ...requests.filter(request => isUpcoming(request, today)).sort(compareEarliestFirst),
    ...requests
      .filter(request => !isUpcoming(request, today))
      .sort(compareDescendingBy(getSortKey)),
  ];
}
