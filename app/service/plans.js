import { useLocalSearchParams } from 'expo-router';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { RecordNotFound } from '../../src/components/layout/RecordNotFound';
import { ScreenFrame, ScrollContent } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { AppButton } from '../../src/components/ui/AppButton';
import { StatusBadge } from '../../src/components/ui/Badges';
import { InlineNotice } from '../../src/components/ui/InlineNotice';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/ContentCard';
import { describePlan, describePlanDates } from '../../src/domain/serviceDescriptions';
import { listPlans } from '../../src/domain/servicePlans';
import { useQuery } from '../../src/hooks/useQuery';
import { getServiceContext } from '../../src/services/minutes.service';
import { revertToPriorPlan } from '../../src/services/servicePlan.service';
import { TONES } from '../../src/theme/colors';
import { openScreen } from '../../src/utils/navigation';

function PlanRow({ plan, ...props }) {
  return (
    <ListRow hasChevron subtitle={describePlanDates(plan)} title={describePlan(plan)} {...props} />
  );
}

export default function PlansScreen() {
  const { serviceId } = useLocalSearchParams();
  const context = useQuery(getServiceContext, serviceId);
  if (!context) return <RecordNotFound />;

  const [latestPlan, ...earlierPlans] = listPlans(context).reverse();
  const [previousPlan] = earlierPlans;
  const openServiceForm = () => openScreen('/service/form', { serviceId });

  return (
    <ScreenFrame
      footer={<AppButton label="Change the plan" onPress={openServiceForm} />}
      header={<TitleBar subtitle={context.service.name} title="Plans" />}
    >
      <ScrollContent>
        <RowGroup>
          <PlanRow
            onPress={openServiceForm}
            plan={latestPlan}
            status={previousPlan && <StatusBadge label="Latest" tone={TONES.services} />}
          />
          {earlierPlans.map((plan) => (
            <PlanRow
              key={plan.priorPlanId}
              onPress={() =>
                openScreen('/service/plan-form', { serviceId, priorPlanId: plan.priorPlanId })
              }
              plan={plan}
            />
          ))}
        </RowGroup>
        <InlineNotice message="When the IEP changes this service’s minutes, change the plan from that date. Earlier dates keep the old plan." />
        {previousPlan && (
          <DeleteButton
            consequence={`The plan before it, ${describePlan(previousPlan)}, will apply again.`}
            deleteRecord={revertToPriorPlan}
            id={previousPlan.priorPlanId}
            recordName="latest plan"
          />
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}
