import { memo, useState } from 'react';

import { MIN_SEARCH_LENGTH } from '../../config/limits';
import { useQuery } from '../../hooks/useQuery';
import { searchRecords } from '../../services/search.service';
import { TONES } from '../../theme/colors';
import { AppButton } from '../ui/AppButton';
import { CenteredMessage } from '../ui/CenteredMessage';
import { RowList } from '../ui/RowList';
import { SearchResultRow } from './SearchResultRow';

const INITIAL_GROUP_LIMIT = 5;
const GROUP_LIMIT_STEP = 25;

export const SearchResults = memo(function Results({ childId, query }) {
  const [expansion, setExpansion] = useState({ query, limits: {} });
  const limits = expansion.query === query ? expansion.limits : {};
  const groups = useQuery(searchRecords, childId, query, INITIAL_GROUP_LIMIT, limits);

  if (!groups) {
    return (
      <CenteredMessage
        icon="search"
        message={`Type at least ${MIN_SEARCH_LENGTH} letters to look through meetings, goals, services, follow-ups, supports and the contact log.`}
        title="Find a record"
        tone={TONES.brand}
      />
    );
  }
  if (groups.length === 0) {
    return (
      <CenteredMessage
        icon="search"
        message="Check the spelling, or try a shorter word."
        title="No matches"
        tone={TONES.neutral}
      />
    );
  }

  function showMore({ title, results }) {
    setExpansion({ query, limits: { ...limits, [title]: results.length + GROUP_LIMIT_STEP } });
  }

  const sections = groups.map((group) => ({
    key: group.title,
    title: group.title,
    data: group.results,
    renderRow: (result) => <SearchResultRow query={query} result={result} />,
    footer: group.hasMore && (
      <AppButton
        label={`More from ${group.title}`}
        onPress={() => showMore(group)}
        variant="text"
      />
    ),
  }));
  return <RowList keyboardDismissMode="on-drag" sections={sections} />;
});
