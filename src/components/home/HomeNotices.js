import { TONES } from '../../theme/colors';
import { formatMediumDate } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { InlineNotice } from '../ui/InlineNotice';

export function HomeNotices({ child, draftKeys, shouldPromptBackup, today }) {
  return (
    <>
      {draftKeys.map((draftKey) => (
        <InlineNotice
          actionLabel="Open draft"
          icon="create"
          key={draftKey.meetingId ?? draftKey.childId}
          message="You have meeting notes that weren’t saved."
          onAction={() => openScreen('/meeting/form', draftKey)}
          tone={TONES.meetings}
        />
      ))}
      {child.schoolYearEnd < today && (
        <InlineNotice
          actionLabel="Start new school year"
          icon="school"
          message={`The school year ended on ${formatMediumDate(child.schoolYearEnd)}.`}
          onAction={() => openScreen('/calendar/new-year', { childId: child.id })}
        />
      )}
      {shouldPromptBackup && (
        <InlineNotice
          actionLabel="Back up now"
          icon="save"
          message="Some changes exist only on this phone, with no backup in the last 30 days."
          onAction={() => openScreen('/export', { childId: child.id, section: 'backup' })}
          tone={TONES.neutral}
        />
      )}
    </>
  );
}
