import { useLocalSearchParams } from 'expo-router';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { RecordNotFound } from '../../src/components/layout/RecordNotFound';
import { ScreenFrame, ScrollContent } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { ActionButton } from '../../src/components/ui/ActionButton';
import { StatusBadge } from '../../src/components/ui/Badges';
import { InlineNotice } from '../../src/components/ui/InlineNotice';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/Panel';
import { describePlan, describePlanDates } from '../../src/domain/serviceDescriptions';
import { listPlans } from '../../src/domain/servicePlans';
import { useQuery } from '../../src/hooks/useQuery';
import { getServiceContext } from '../../src/services/minutes.service';
import { revertToPriorPlan } from '../../src/services/servicePlan.service';
import { TONES } from '../../src/theme/colors';
import { openScreen } from '../../src/utils/navigation';

export default function PlansScreen() {
  const { serviceId } = useLocalSearchParams();
  const context = useQuery(getServiceContext, serviceId);
  if (!context) return <RecordNotFound />;

  const { service, priorPlans } = context;
  const openServiceForm = () => openScreen('/service/form', { serviceId });

  return (
    <ScreenFrame
      footer={<ActionButton label="Change the plan" onPress={openServiceForm} />}
      header={<TitleBar subtitle={service.name} title="Plans" />}
    >
      <ScrollContent>
        <RowGroup>
          {listPlans(context)
            .reverse()
            .map(({ priorPlanId, plannedMinutes, ...dates }) => (
              <ListRow
                hasChevron
                key={priorPlanId ?? serviceId}
                onPress={
                  priorPlanId
                    ? () => openScreen('/service/plan-form', { serviceId, priorPlanId })
                    : openServiceForm
                }
                status={
                  !priorPlanId &&
                  priorPlans.length > 0 && <StatusBadge label="Latest" tone={TONES.services} />
                }
                subtitle={describePlanDates(dates)}
                title={describePlan({ ...service, plannedMinutes })}
              />
            ))}
        </RowGroup>
        {priorPlans.length > 0 ? (
          <RemoveLatestPlanButton context={context} />
        ) : (
          <InlineNotice message="When the IEP changes this service’s minutes, change the plan from that date. Earlier dates keep the old plan." />
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}

function RemoveLatestPlanButton({ context }) {
  const { service, priorPlans } = context;
  const { id, plannedMinutes } = priorPlans.at(-1);
  return (
    <DeleteButton
      consequence={`The plan before it, ${describePlan({ ...service, plannedMinutes })}, will apply again.`}
      deleteRecord={revertToPriorPlan}
      id={id}
      recordName="latest plan"
    />
  );
}
