/** In board order. `swipeLeft` and `swipeRight` are the statuses to which a swipe moves a card. */
export const LEAD_STATUSES = {
  new: {label: 'New', tone: 'neutral', swipeLeft: 'lost', swipeRight: 'contacted'},
  contacted: {label: 'Contacted', tone: 'info', swipeLeft: 'new', swipeRight: 'qualified'},
  qualified: {label: 'Qualified', tone: 'accent', swipeLeft: 'contacted', swipeRight: 'converted'},
  converted: {label: 'Converted', tone: 'success'},
  lost: {label: 'Lost', tone: 'danger', swipeRight: 'new'},
};
