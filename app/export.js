import { useLocalSearchParams } from 'expo-router';

import { BackupSection } from '../src/components/export/BackupSection';
import { PdfSummaryCard } from '../src/components/export/PdfSummaryCard';
import { RecordNotFound } from '../src/components/layout/RecordNotFound';
import { ScreenFrame, ScrollContent } from '../src/components/layout/ScreenFrame';
import { TitleBar } from '../src/components/layout/TitleBar';
import { useQuery } from '../src/hooks/useQuery';
import { useToday } from '../src/hooks/useToday';
import { getExportData } from '../src/services/summary.service';

export default function ExportScreen() {
  const { childId, section } = useLocalSearchParams();
  const today = useToday();
  const exportData = useQuery(getExportData, childId, today);
  if (!exportData) return <RecordNotFound />;

  return (
    <ScreenFrame header={<TitleBar subtitle={exportData.child.name} title="Export" />}>
      <ScrollContent>
        {section !== 'backup' && <PdfSummaryCard {...exportData} today={today} />}
        <BackupSection lastBackupAt={exportData.lastBackupAt} today={today} />
      </ScrollContent>
    </ScreenFrame>
  );
}
