import { FieldPair } from '../forms/FieldFrame';
import { TextInputField } from '../forms/TextInputField';

export function SchoolFields() {
  return (
    <>
      <TextInputField autoCapitalize="words" label="School" name="school" nextField="grade" />
      <FieldPair>
        <TextInputField label="Grade" name="grade" nextField="caseManager" />
        <TextInputField autoCapitalize="words" label="Case manager" name="caseManager" />
      </FieldPair>
    </>
  );
}
