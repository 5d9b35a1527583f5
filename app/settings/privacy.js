import { ScreenFrame, ScrollContent } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { LabeledTextGroup } from '../../src/components/ui/LabeledText';

const PRIVACY_POINTS = [
  [
    'On this phone only',
    'Your records are stored on this phone. There is no account, and the app has no ads or tracking. It sends nothing anywhere.',
  ],
  [
    'What you share',
    'A PDF or a backup leaves the phone only when you share or save it. These files are not encrypted, so anyone who has one can read it.',
  ],
  [
    'Phone backups',
    'Your records are kept out of iCloud and Google backups. A new phone starts empty, and uninstalling the app deletes them. Export a backup to keep a copy.',
  ],
  [
    'The lock',
    'The lock uses your phone’s own passcode, fingerprint or face. Minutekeep never sees them. Anyone who can unlock your phone can unlock the app.',
  ],
  [
    'Reminders',
    'A reminder says only “You have a follow-up due”, unless you choose the detailed text, which adds the follow-up’s title.',
  ],
  [
    'Deleting',
    '“Delete all data” erases the records, drafts and reminders in the app. It can’t reach files that you already shared or saved.',
  ],
];

export default function PrivacyScreen() {
  return (
    <ScreenFrame header={<TitleBar title="Privacy" />}>
      <ScrollContent>
        <LabeledTextGroup entries={PRIVACY_POINTS} />
      </ScrollContent>
    </ScreenFrame>
  );
}
