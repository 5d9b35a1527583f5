import { TabFrame } from '../../src/components/layout/TabFrame';
import { LinkButton } from '../../src/components/ui/AppButton';
import { AddButton } from '../../src/components/ui/AddButton';
import { AppText } from '../../src/components/ui/AppText';
import { CenteredMessage } from '../../src/components/ui/CenteredMessage';
import { NavigationRow } from '../../src/components/ui/ListRow';
import { RowList } from '../../src/components/ui/RowList';
import { AREAS } from '../../src/config/areas';
import { SUPPORT_KIND_LABELS } from '../../src/config/labels';
import { useActiveChild } from '../../src/hooks/useActiveChild';
import { usePageLimit } from '../../src/hooks/usePageLimit';
import { useQuery } from '../../src/hooks/useQuery';
import { getSupportsOverview } from '../../src/services/support.service';
import { formatMediumDate } from '../../src/utils/dateFormat';
import { openScreen } from '../../src/utils/navigation';
import { joinParts } from '../../src/utils/text';

const KIND_ICONS = { accommodation: 'options', support: 'heart', document: 'document-text' };

function renderSupportRow(support) {
  const { id, kind, title, category, receivedDate, note } = support;
  const detail = receivedDate
    ? `Received ${formatMediumDate(receivedDate)}`
    : SUPPORT_KIND_LABELS[kind];
  return (
    <NavigationRow
      icon={KIND_ICONS[kind]}
      onPress={() => openScreen('/support/form', { supportId: id })}
      subtitle={joinParts(category, detail)}
      title={title}
      tone={AREAS.supports.tone}
    >
      {note ? (
        <AppText numberOfLines={2} variant="caption">
          {note}
        </AppText>
      ) : null}
    </NavigationRow>
  );
}

export default function SupportsTab() {
  const child = useActiveChild();
  const { limit, loadMore } = usePageLimit();
  const { accommodations, documents } = useQuery(getSupportsOverview, child.id, limit);

  function openForm(kind) {
    openScreen('/support/form', { childId: child.id, kind });
  }

  if (accommodations.length + documents.length === 0) {
    return (
      <TabFrame area={AREAS.supports} child={child}>
        <CenteredMessage
          {...AREAS.supports}
          actionLabel="Add support"
          message="List the accommodations in the IEP, and note where you keep each paper document."
          onAction={() => openForm('accommodation')}
          title="No supports yet"
        >
          <LinkButton
            label="Add document"
            onPress={() => openForm('document')}
            style={{ alignSelf: 'center' }}
          />
        </CenteredMessage>
      </TabFrame>
    );
  }

  const sections = [
    {
      title: 'Accommodations and supports',
      data: accommodations,
      emptyText: 'No accommodations or supports yet.',
      renderRow: renderSupportRow,
    },
    {
      title: 'Documents',
      action: <LinkButton label="Add document" onPress={() => openForm('document')} />,
      data: documents,
      emptyText: 'Note what you received and where the paper copy is.',
      renderRow: renderSupportRow,
    },
  ];
  return (
    <TabFrame area={AREAS.supports} child={child}>
      <RowList onEndReached={() => loadMore(documents.length)} sections={sections} />
      <AddButton label="Add support" onPress={() => openForm('accommodation')} />
    </TabFrame>
  );
}
