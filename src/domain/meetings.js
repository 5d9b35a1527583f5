import { MEETING_TITLES } from '../config/labels';
import { formatMediumDate, formatRange, formatShortDate } from '../utils/dateFormat';
import { toDateString } from '../utils/dates';

/** "Annual review, Jan 21" */
export function describeMeeting(meeting, today) {
  return `${MEETING_TITLES[meeting.type]}, ${formatShortDate(toDateString(meeting.dateTime), today)}`;
}

/** Says which dates a meeting preparation covers. */
export function describeCoverage({ previousMeeting, range }) {
  if (!previousMeeting) return `Covers the school year, ${formatRange(range)}.`;
  return `Covers the time since the ${MEETING_TITLES[previousMeeting.type].toLowerCase()} on ${formatMediumDate(range.startDate)}.`;
}

export function isMeetingUpcoming(meeting, today) {
  return toDateString(meeting.dateTime) >= today;
}
