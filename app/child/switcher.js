import { ScreenFrame, ScrollContent } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { AppButton, IconButton } from '../../src/components/ui/AppButton';
import { InitialBadge, StatusBadge } from '../../src/components/ui/Badges';
import { FlexRow } from '../../src/components/ui/Flex';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/ContentCard';
import { describeSchool } from '../../src/domain/schoolYears';
import { useActiveChild } from '../../src/hooks/useActiveChild';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useQuery } from '../../src/hooks/useQuery';
import { useStackNavigation } from '../../src/hooks/useStackNavigation';
import { useToday } from '../../src/hooks/useToday';
import { listChildrenWithOverdueCounts } from '../../src/services/child.service';
import { saveSettings } from '../../src/services/settings.service';
import { TONES } from '../../src/theme/colors';
import { attemptWrite } from '../../src/utils/attemptWrite';
import { openScreen } from '../../src/utils/navigation';

function ChildRow({ child, isActive, onPress }) {
  return (
    <ListRow
      accessory={
        <IconButton
          color={TONES.brand.accent}
          icon="create-outline"
          label={`Edit ${child.name}`}
          onPress={() => openScreen('/child/form', { childId: child.id })}
          size={22}
        />
      }
      aria-checked={isActive}
      leading={<InitialBadge name={child.name} />}
      onPress={onPress}
      role="radio"
      subtitle={describeSchool(child)}
      title={child.name}
    >
      {(isActive || child.overdueCount > 0) && (
        <FlexRow isWrapping>
          {isActive && <StatusBadge icon="checkmark" label="Selected" tone={TONES.brand} />}
          {child.overdueCount > 0 && (
            <StatusBadge
              icon="alert-circle"
              label={`${child.overdueCount} overdue`}
              tone={TONES.danger}
            />
          )}
        </FlexRow>
      )}
    </ListRow>
  );
}

export default function ChildSwitcherScreen() {
  const dependencies = useDependencies();
  const { goBack } = useStackNavigation();
  const activeChild = useActiveChild();
  const children = useQuery(listChildrenWithOverdueCounts, useToday());

  function selectChild(activeChildId) {
    if (attemptWrite(() => saveSettings(dependencies, { activeChildId }))) goBack();
  }

  return (
    <ScreenFrame
      footer={<AppButton icon="add" label="Add child" onPress={() => openScreen('/child/form')} />}
      header={<TitleBar subtitle="Each child has separate records" title="Children" />}
    >
      <ScrollContent>
        <RowGroup>
          {children.map((child) => (
            <ChildRow
              child={child}
              isActive={child.id === activeChild.id}
              key={child.id}
              onPress={() => selectChild(child.id)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </ScreenFrame>
  );
}
