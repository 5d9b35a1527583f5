import { MEETING_TITLES } from '../config/labels';
import { formatTimestamp } from '../utils/dateFormat';
import { renderEach, renderLabeledText } from './elements';
import { html } from './html';

function renderMeeting(meeting, includesNotes) {
  const actionItems = meeting.actionItems.map((item) => html`<li>${item.text}</li>`);
  const details = [
    renderLabeledText('Attendees', meeting.attendees),
    renderLabeledText('Concerns', meeting.concerns),
    renderLabeledText('Decisions', meeting.decisions),
    includesNotes && renderLabeledText('Notes', meeting.notes),
    actionItems.length > 0 && html`<h4>Action items</h4><ul>${actionItems}</ul>`,
  ].filter(Boolean);
  return html`<h3>${MEETING_TITLES[meeting.type]} · ${formatTimestamp(meeting.dateTime)}</h3>
    ${renderEach(details, (detail) => detail)}`;
}

export function renderMeetingsSection(meetings, { includesNotes }) {
  return renderEach(meetings, (meeting) => renderMeeting(meeting, includesNotes));
}
