import { useDependencies } from '../../hooks/useDependencies';
import { setServiceEnd } from '../../services/servicePlan.service';
import { TONES } from '../../theme/colors';
import { attemptWrite } from '../../utils/attemptWrite';
import { formatMediumDate } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toast';
import { ChipGroup, OptionChip } from '../ui/Chips';
import { InlineNotice } from '../ui/InlineNotice';

export function ServiceActions({ service }) {
  const params = { serviceId: service.id };
  return (
    <ChipGroup>
      <OptionChip
        label="Plans"
        onPress={() => openScreen('/service/plans', params)}
        role="button"
      />
      <OptionChip
        label="School calendar"
        onPress={() => openScreen('/calendar', { childId: service.childId })}
        role="button"
      />
      {service.active && (
        <OptionChip
          label="End service"
          onPress={() => openScreen('/service/end', params)}
          role="button"
        />
      )}
    </ChipGroup>
  );
}

export function EndedServiceNotice({ service }) {
  const dependencies = useDependencies();

  function handleResume() {
    if (
      attemptWrite(() => setServiceEnd(dependencies, service.id, { endDate: null, active: true }))
    )
      showToast('Service resumed');
  }

  return (
    <InlineNotice
      actionLabel="Resume service"
      icon="stop-circle"
      message={
        service.endDate
          ? `The last day of this service is ${formatMediumDate(service.endDate)}.`
          : 'This service has ended.'
      }
      onAction={handleResume}
      tone={TONES.neutral}
    />
  );
}
