import { ScreenFrame, ScrollContent } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { LabeledTextGroup } from '../../src/components/ui/LabeledText';
import { COUNTING_RULES } from '../../src/config/messages';

export default function CountingRulesScreen() {
  return (
    <ScreenFrame header={<TitleBar subtitle="All figures are minutes" title="How it’s counted" />}>
      <ScrollContent>
        <LabeledTextGroup
          entries={COUNTING_RULES.map(({ term, definition }) => [term, definition])}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
