// The handout goes to the school team. It reads no private note and no contact log entry.
import { MEETING_TITLES } from '../config/labels';
import { describeGoalChange, describeGoalTarget } from '../domain/goalProgress';
import { describeCoverage } from '../domain/meetings';
import { describeSchool } from '../domain/schoolYears';
import { formatTimestamp } from '../utils/dateFormat';
import { renderBalanceTable } from './balanceTable';
import { renderDocument } from './document';
import { NONE_RECORDED, renderSecondaryText, renderTable, renderText } from './elements';
import { renderFollowUpTable } from './followUpsSection';
import { html } from './html';

const GOAL_COLUMNS = [{ heading: 'Goal', className: 'wide' }, { heading: 'Change' }];
const BALANCE_NOTE =
  'Counted in whole weeks or months. Delivered includes makeups. Not accounted for is planned time logged as neither delivered nor missed.';

function renderGoalTable(goals) {
  const rows = goals.map(({ goal, change }) => [
    html`<b>${goal.area}</b>${renderText(goal.text)}`,
    html`${describeGoalChange(goal, change)}${renderSecondaryText(describeGoalTarget(goal))}`,
  ]);
  return renderTable(GOAL_COLUMNS, rows);
}

export function renderHandout(preparation, today) {
  const { child, meeting, previousMeeting, services, goals, followUps } = preparation;
  return renderDocument({
    title: 'Meeting handout',
    childName: child.name,
    headerLines: [
      html`<b>${MEETING_TITLES[meeting.type]} · ${formatTimestamp(meeting.dateTime)}</b>`,
      describeSchool(child),
      describeCoverage(preparation),
    ],
    body: html`<h2>Parent concerns</h2>${renderText(meeting.concerns) || NONE_RECORDED}
      ${renderBalanceTable(services)}${services.length > 0 && renderSecondaryText(BALANCE_NOTE)}
      <h2>Goals</h2>${renderGoalTable(goals)}
      ${previousMeeting && html`<h2>Decisions at the previous meeting</h2>${renderText(previousMeeting.decisions) || NONE_RECORDED}`}
      <h2>Open follow-ups</h2>${renderFollowUpTable(followUps, { includesNotes: false, today })}`,
    today,
  });
}
