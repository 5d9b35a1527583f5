import { useLocalSearchParams } from 'expo-router';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { RangeSelector } from '../../src/components/forms/RangeSelector';
import { RecordNotFound } from '../../src/components/layout/RecordNotFound';
import { ScreenFrame } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { BalanceCard } from '../../src/components/services/BalanceCard';
import { PeriodTotalsCard } from '../../src/components/services/PeriodTotalsCard';
import { EndedServiceNotice, ServiceActions } from '../../src/components/services/ServiceActions';
import { SessionRow } from '../../src/components/services/SessionRow';
import { AppButton } from '../../src/components/ui/AppButton';
import { FlexRow } from '../../src/components/ui/Flex';
import { EmptyCard, RowList } from '../../src/components/ui/RowList';
import { deleteService } from '../../src/db/services.repository';
import { describePlan } from '../../src/domain/serviceDescriptions';
import { useQuery } from '../../src/hooks/useQuery';
import { useRangeSelection } from '../../src/hooks/useRangeSelection';
import { useStackNavigation } from '../../src/hooks/useStackNavigation';
import { useToday } from '../../src/hooks/useToday';
import {
  findFinalSchoolYear,
  getServiceContext,
  readBalance,
} from '../../src/services/minutes.service';
import { openScreen } from '../../src/utils/navigation';
import { formatCount, joinParts } from '../../src/utils/text';

function readSelectedRange(database, child, service, range, today) {
  return range
    ? readBalance(database, child, service, range, today)
    : { balance: null, sessions: [] };
}

function ServiceDetail({ context }) {
  const { service, child, pastSchoolYears, sessionCount } = context;
  const { goBack } = useStackNavigation();
  const today = useToday();
  const selection = useRangeSelection({
    child,
    pastSchoolYears,
    initialKey: findFinalSchoolYear(context)?.id,
  });
  const { balance, sessions } = useQuery(readSelectedRange, child, service, selection.range, today);
  const params = { serviceId: service.id };

  const overview = (
    <>
      {!service.active && <EndedServiceNotice service={service} />}
      <RangeSelector isScrollable selection={selection} />
      {balance ? (
        <>
          <BalanceCard balance={balance} service={service} today={today} />
          <PeriodTotalsCard
            key={balance.startDate + balance.endDate}
            range={balance}
            service={service}
            today={today}
          />
        </>
      ) : (
        <EmptyCard
          text={
            sessionCount > 0 || service.startDate
              ? 'Nothing to count in these dates.'
              : 'No balance yet. Log a session, or tap Edit to set a start date.'
          }
        />
      )}
      <ServiceActions service={service} />
    </>
  );
  const sessionSection = {
    title: 'Sessions',
    data: sessions,
    emptyText:
      sessionCount > 0
        ? 'No sessions in these dates. Choose All to see every one.'
        : 'No sessions logged yet.',
    renderRow: (session) => <SessionRow session={session} today={today} />,
  };
  const consequence =
    sessionCount > 0 &&
    `Its ${formatCount(sessionCount, 'session')} will be deleted too. To keep them, end the service instead.`;

  return (
    <ScreenFrame
      footer={
        <FlexRow style={{ alignItems: 'stretch' }}>
          <AppButton
            label="Log several"
            onPress={() => openScreen('/session/batch', params)}
            style={{ flex: 2 }}
            variant="outlined"
          />
          <AppButton
            label="Log session"
            onPress={() => openScreen('/session/form', params)}
            style={{ flex: 3 }}
          />
        </FlexRow>
      }
      header={
        <TitleBar
          onEdit={() => openScreen('/service/form', params)}
          subtitle={joinParts(describePlan(service), service.setting ?? service.providerRole)}
          title={service.name}
        />
      }
    >
      <RowList
        footer={
          <DeleteButton
            consequence={consequence}
            deleteRecord={deleteService}
            id={service.id}
            onDeleted={goBack}
            recordName="service"
          />
        }
        header={overview}
        sections={[sessionSection]}
      />
    </ScreenFrame>
  );
}

export default function ServiceDetailScreen() {
  const { serviceId } = useLocalSearchParams();
  const context = useQuery(getServiceContext, serviceId);
  return context ? <ServiceDetail context={context} /> : <RecordNotFound />;
}
