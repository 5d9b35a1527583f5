import { StyleSheet } from 'react-native';

import { CONTACT_CHANNEL_LABELS } from '../../config/labels';
import { ALL_DATES } from '../../config/limits';
import { listContactLogEntries } from '../../db/contactLogEntries.repository';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { formatRelativeDate } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { joinParts } from '../../utils/text';
import { LinkButton } from '../ui/AppButton';
import { AddButton } from '../ui/AddButton';
import { AppText } from '../ui/AppText';
import { StatusBadge } from '../ui/Badges';
import { CenteredMessage } from '../ui/CenteredMessage';
import { ListRow } from '../ui/ListRow';
import { RowList } from '../ui/RowList';

const CHANNEL_ICONS = {
  email: 'mail',
  call: 'call',
  in_person: 'people',
  letter: 'document-text',
  message: 'chatbubble',
  other: 'ellipsis-horizontal',
};
const INITIATOR_DESCRIPTIONS = { parent: 'You started it', school: 'The school started it' };

function ContactLogRow({ entry, today }) {
  const date = formatRelativeDate(entry.date, today);
  return (
    <>
      <ListRow
        onPress={() => openScreen('/contact/form', { entryId: entry.id })}
        status={
          <StatusBadge
            icon={CHANNEL_ICONS[entry.channel]}
            label={CONTACT_CHANNEL_LABELS[entry.channel]}
            tone={TONES.meetings}
          />
        }
        subtitle={joinParts(date, INITIATOR_DESCRIPTIONS[entry.initiatedBy])}
        title={entry.contactName}
      >
        <AppText numberOfLines={4}>{entry.note}</AppText>
      </ListRow>
      <LinkButton
        aria-label={`Add follow-up for ${entry.contactName}, ${date}`}
        label="Add follow-up"
        onPress={() => openScreen('/follow-up/form', { childId: entry.childId, entryId: entry.id })}
        style={styles.followUpButton}
      />
    </>
  );
}

export function ContactLogList({ childId }) {
  const today = useToday();
  const { limit, loadMore } = usePageLimit();
  const entries = useQuery(listContactLogEntries, childId, ALL_DATES, limit);
  const openForm = () => openScreen('/contact/form', { childId });

  if (entries.length === 0) {
    return (
      <CenteredMessage
        actionLabel="Log contact"
        icon="chatbubbles"
        message="Keep a dated note of each call, email and conversation with the school."
        onAction={openForm}
        title="No contacts logged yet"
        tone={TONES.meetings}
      />
    );
  }
  return (
    <>
      <RowList
        onEndReached={() => loadMore(entries.length)}
        sections={[
          { data: entries, renderRow: (entry) => <ContactLogRow entry={entry} today={today} /> },
        ]}
      />
      <AddButton label="Log contact" onPress={openForm} />
    </>
  );
}

const styles = StyleSheet.create({
  followUpButton: { marginLeft: SPACING.card, marginTop: -SPACING.gap },
});
