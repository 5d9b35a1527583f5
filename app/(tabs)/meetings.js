import { useState } from 'react';

import { ContactLogList } from '../../src/components/contactLog/ContactLogList';
import { TabFrame } from '../../src/components/layout/TabFrame';
import { MeetingList } from '../../src/components/meetings/MeetingList';
import { Segments } from '../../src/components/ui/Segments';
import { AREAS } from '../../src/config/areas';
import { useActiveChild } from '../../src/hooks/useActiveChild';

const VIEW_LABELS = { meetings: 'Meetings', contactLog: 'Contact log' };

export default function MeetingsTab() {
  const child = useActiveChild();
  const [view, setView] = useState('meetings');
  return (
    <TabFrame
      area={AREAS.meetings}
      child={child}
      toolbar={<Segments label="Show" labels={VIEW_LABELS} onChange={setView} value={view} />}
    >
      {view === 'meetings' ? (
        <MeetingList childId={child.id} />
      ) : (
        <ContactLogList childId={child.id} />
      )}
    </TabFrame>
  );
}
