import { StyleSheet } from 'react-native';

import { AREAS } from '../../config/areas';
import { findExcerpt } from '../../domain/search';
import { PALETTE } from '../../theme/colors';
import { formatMediumDate } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { joinParts } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { NavigationRow } from '../ui/ListRow';

const RESULT_TYPES = {
  meeting: { area: AREAS.meetings, pathname: '/meeting/detail', param: 'meetingId' },
  actionItem: {
    area: AREAS.meetings,
    pathname: '/meeting/detail',
    param: 'meetingId',
    label: 'Action item',
  },
  goal: { area: AREAS.goals, pathname: '/goal/detail', param: 'goalId' },
  progressNote: {
    area: AREAS.goals,
    pathname: '/goal/detail',
    param: 'goalId',
    label: 'Progress note',
  },
  service: { area: AREAS.services, pathname: '/service/detail', param: 'serviceId' },
  session: {
    area: AREAS.services,
    pathname: '/session/form',
    param: 'sessionId',
    label: 'Session',
  },
  followUp: { area: AREAS.followUps, pathname: '/follow-up/form', param: 'followUpId' },
  support: { area: AREAS.supports, pathname: '/support/form', param: 'supportId' },
  contactLogEntry: { area: AREAS.meetings, pathname: '/contact/form', param: 'entryId' },
};

function HighlightedText({ text, query, variant }) {
  const excerpt = findExcerpt(text, query);
  if (!excerpt) return text;
  return (
    <>
      {excerpt.prefix}
      <AppText style={styles.match} variant={variant}>
        {excerpt.match}
      </AppText>
      {excerpt.suffix}
    </>
  );
}

export function SearchResultRow({ result, query }) {
  const { area, pathname, param, label } = RESULT_TYPES[result.recordType];
  return (
    <NavigationRow
      icon={area.icon}
      onPress={() => openScreen(pathname, { [param]: result.targetId })}
      subtitle={joinParts(label, result.date && formatMediumDate(result.date))}
      title={<HighlightedText query={query} text={result.title} variant="strong" />}
      tone={area.tone}
    >
      {result.text ? (
        <AppText numberOfLines={2} variant="caption">
          <HighlightedText query={query} text={result.text} variant="captionStrong" />
        </AppText>
      ) : null}
    </NavigationRow>
  );
}

const styles = StyleSheet.create({ match: { backgroundColor: PALETTE.highlight } });
