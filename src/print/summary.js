import { SUMMARY_SECTION_LABELS } from '../config/labels';
import { MAX_DATE, MIN_DATE } from '../config/limits';
import { describeSchool, getSchoolYear } from '../domain/schoolYears';
import { formatMediumDate, formatRange } from '../utils/dateFormat';
import { joinParts } from '../utils/text';
import { renderBalanceTable } from './balanceTable';
import { renderContactLogSection } from './contactLogSection';
import { renderDocument } from './document';
import { renderLabeledText } from './elements';
import { renderFollowUpsSection } from './followUpsSection';
import { renderGoalsSection } from './goalsSection';
import { html } from './html';
import { renderMeetingsSection } from './meetingsSection';
import { renderServicesSection } from './servicesSection';
import { renderSupportsSection } from './supportsSection';

const SECTION_RENDERERS = {
  services: renderServicesSection,
  goals: renderGoalsSection,
  meetings: renderMeetingsSection,
  supports: renderSupportsSection,
  followUps: renderFollowUpsSection,
  contactLog: renderContactLogSection,
};

function listHeaderLines(child, year, range) {
  const isAllDates = range.startDate === MIN_DATE && range.endDate === MAX_DATE;
  return [
    joinParts(
      describeSchool(year),
      child.dateOfBirth && `Born ${formatMediumDate(child.dateOfBirth)}`,
      year.caseManager && `Case manager: ${year.caseManager}`,
    ),
    `School year: ${formatRange(year)}`,
    html`<b>Dates covered: ${isAllDates ? 'All dates' : formatRange(range)}</b>`,
  ];
}

/** `sections` holds the records of each chosen section, keyed as SUMMARY_SECTION_LABELS. */
export function renderSummary({ child, pastYear, range, sections, includesNotes, today }) {
  const renderedSections = Object.entries(SUMMARY_SECTION_LABELS)
    .filter(([key]) => key in sections)
    .map(
      ([key, label]) =>
        html`<h2>${label}</h2>${SECTION_RENDERERS[key](sections[key], { includesNotes, today })}`,
    );

  return renderDocument({
    title: 'IEP records summary',
    childName: child.name,
    headerLines: listHeaderLines(child, pastYear ?? { ...child, ...getSchoolYear(child) }, range),
    body: [
      sections.services?.length > 0 && renderBalanceTable(sections.services),
      includesNotes && renderLabeledText('Profile notes', child.notes),
      renderedSections,
    ],
    today,
  });
}
