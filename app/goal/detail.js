import { useLocalSearchParams } from 'expo-router';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { GoalOverview } from '../../src/components/goals/GoalOverview';
import { RatingBadge } from '../../src/components/goals/RatingBadge';
import { RecordNotFound } from '../../src/components/layout/RecordNotFound';
import { ScreenFrame } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { AppButton } from '../../src/components/ui/AppButton';
import { AppText } from '../../src/components/ui/AppText';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowList } from '../../src/components/ui/RowList';
import { GOAL_STATUS_LABELS, PROGRESS_SOURCE_LABELS } from '../../src/config/labels';
import { deleteGoal } from '../../src/db/goals.repository';
import { formatMeasurement } from '../../src/domain/goalProgress';
import { useQuery } from '../../src/hooks/useQuery';
import { useStackNavigation } from '../../src/hooks/useStackNavigation';
import { useToday } from '../../src/hooks/useToday';
import { getGoalDetail } from '../../src/services/goal.service';
import { formatShortDate } from '../../src/utils/dateFormat';
import { openScreen } from '../../src/utils/navigation';
import { formatCount, joinParts } from '../../src/utils/text';

function ProgressNoteRow({ note, unit, today }) {
  return (
    <ListRow
      onPress={() => openScreen('/goal/progress-form', { goalId: note.goalId, noteId: note.id })}
      status={<RatingBadge rating={note.rating} />}
      subtitle={PROGRESS_SOURCE_LABELS[note.source]}
      title={joinParts(
        formatShortDate(note.date, today),
        formatMeasurement(note.measuredValue, unit),
      )}
    >
      {note.note ? <AppText>{note.note}</AppText> : null}
    </ListRow>
  );
}

export default function GoalDetailScreen() {
  const { goalId } = useLocalSearchParams();
  const { goBack } = useStackNavigation();
  const today = useToday();
  const detail = useQuery(getGoalDetail, goalId);
  if (!detail) return <RecordNotFound />;

  const { goal, notes } = detail;
  const historySection = {
    title: 'Progress history',
    data: notes,
    emptyText: 'No progress notes yet. Add one from a school report or from what you see.',
    renderRow: (note) => <ProgressNoteRow note={note} today={today} unit={goal.unit} />,
  };
  const consequence =
    notes.length > 0 && `Its ${formatCount(notes.length, 'progress note')} will be deleted too.`;

  return (
    <ScreenFrame
      footer={
        <AppButton
          label="Add progress note"
          onPress={() => openScreen('/goal/progress-form', { goalId })}
        />
      }
      header={
        <TitleBar
          onEdit={() => openScreen('/goal/form', { goalId })}
          subtitle={`${GOAL_STATUS_LABELS[goal.status]} goal`}
          title={goal.area}
        />
      }
    >
      <RowList
        footer={
          <DeleteButton
            consequence={consequence}
            deleteRecord={deleteGoal}
            id={goalId}
            onDeleted={goBack}
            recordName="goal"
          />
        }
        header={<GoalOverview goal={goal} notes={notes} />}
        sections={[historySection]}
      />
    </ScreenFrame>
  );
}
