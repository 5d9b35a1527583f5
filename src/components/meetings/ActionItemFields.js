import { useController, useFieldArray } from 'react-hook-form';

import { TONES } from '../../theme/colors';
import { suggestDueDate } from '../../domain/followUps';
import { getToday } from '../../utils/dates';
import { FormSectionHeading } from '../forms/FormSectionHeading';
import { PickerButton } from '../forms/PickerButton';
import { TextInputField } from '../forms/TextInputField';
import { AppButton, IconButton, LinkButton } from '../ui/AppButton';
import { StatusBadge } from '../ui/Badges';
import { FlexRow } from '../ui/Flex';
import { ContentCard } from '../ui/ContentCard';

function ActionItemEditor({ index, isLinked, onRemove }) {
  const label = `Action item ${index + 1}`;
  const textName = `actionItems.${index}.text`;
  const { field: dueDate } = useController({
    name: `actionItems.${index}.dueDate`,
    rules: { deps: [textName] },
  });

  return (
    <ContentCard style={{ gap: 8, paddingBottom: 6 }}>
      <TextInputField label={label} name={textName} placeholder="Who will do what?" />
      {dueDate.value && (
        <PickerButton
          isClearable
          label="Follow-up due"
          onChange={dueDate.onChange}
          value={dueDate.value}
        />
      )}
      <FlexRow isSpread>
        {isLinked || dueDate.value ? (
          <StatusBadge
            icon="link"
            label={isLinked ? 'Has a follow-up' : 'Saves as a follow-up'}
            tone={TONES.followUps}
          />
        ) : (
          <LinkButton
            label="Convert to follow-up"
            onPress={() => dueDate.onChange(suggestDueDate(getToday()))}
          />
        )}
        <IconButton
          color={TONES.danger.accent}
          icon="trash-outline"
          label={`Remove ${label.toLowerCase()}`}
          onPress={onRemove}
          size={20}
        />
      </FlexRow>
    </ContentCard>
  );
}

/** `linkedItemIds` are the stored action items that already have a follow-up. */
export function ActionItemFields({ linkedItemIds }) {
  const { fields, append, remove } = useFieldArray({ name: 'actionItems' });
  return (
    <>
      <FormSectionHeading title="Action items" />
      {fields.map((field, index) => (
        <ActionItemEditor
          index={index}
          isLinked={linkedItemIds.includes(field.actionItemId)}
          key={field.id}
          onRemove={() => remove(index)}
        />
      ))}
      <AppButton
        icon="add"
        label="Add action item"
        onPress={() =>
          append(
            { actionItemId: null, text: null, dueDate: null },
            { focusName: `actionItems.${fields.length}.text` },
          )
        }
        variant="outlined"
      />
    </>
  );
}
