import appConfig from '../../app.json';
import { ScreenFrame, ScrollContent } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { LockSettings } from '../../src/components/settings/LockSettings';
import { ReminderSettings } from '../../src/components/settings/ReminderSettings';
import { AppText } from '../../src/components/ui/AppText';
import { LabeledTextGroup } from '../../src/components/ui/LabeledText';
import { NavigationRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/ContentCard';
import { DISCLAIMER } from '../../src/config/messages';
import { getSettings } from '../../src/db/settings.repository';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useQuery } from '../../src/hooks/useQuery';
import { saveSettings } from '../../src/services/settings.service';
import { TONES } from '../../src/theme/colors';
import { attemptWrite } from '../../src/utils/attemptWrite';
import { openScreen } from '../../src/utils/navigation';

export default function SettingsScreen() {
  const dependencies = useDependencies();
  const settings = useQuery(getSettings);
  const changeSettings = (changes) => attemptWrite(() => saveSettings(dependencies, changes));

  return (
    <ScreenFrame header={<TitleBar title="Settings" />}>
      <ScrollContent>
        <LockSettings onChange={changeSettings} settings={settings} />
        <ReminderSettings onChange={changeSettings} settings={settings} />
        <RowGroup>
          <NavigationRow
            icon="shield-checkmark"
            onPress={() => openScreen('/settings/privacy')}
            subtitle="Where your records are, and aren’t"
            title="Privacy"
            tone={TONES.supports}
          />
          <NavigationRow
            icon="trash"
            onPress={() => openScreen('/settings/delete-all')}
            subtitle="Every child’s records on this phone"
            title="Delete all data"
            tone={TONES.danger}
          />
        </RowGroup>
        <LabeledTextGroup entries={[['Disclaimer', DISCLAIMER]]} />
        <AppText style={{ textAlign: 'center' }} variant="caption">
          Minutekeep {appConfig.expo.version} · IEP records for parents
        </AppText>
      </ScrollContent>
    </ScreenFrame>
  );
}
