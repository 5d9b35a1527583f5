import { FormProvider, useFormState } from 'react-hook-form';

import { WRITE_FAILURE_MESSAGE } from '../../config/messages';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ConfirmationDialog } from '../dialogs/ConfirmationDialog';
import { ScreenFrame } from '../layout/ScreenFrame';
import { TitleBar } from '../layout/TitleBar';
import { AppButton } from '../ui/AppButton';
import { FieldError } from './FieldFrame';

function DiscardGuard({ isFinished, onDiscard, onExit }) {
  const { isDirty } = useFormState();
  const { isConfirming, keepEditing, discardChanges } = useDiscardGuard({
    isDirty,
    isFinished,
    onExit,
  });
  if (!isConfirming) return null;

  function handleDiscard() {
    onDiscard?.();
    discardChanges();
  }

  return (
    <ConfirmationDialog
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      message="What you entered here won’t be saved."
      onCancel={keepEditing}
      onConfirm={handleDiscard}
      title="Discard changes?"
    />
  );
}

/** Is disabled while the enclosing form is invalid. */
export function SubmitButton({ label = 'Save', isDisabled = false, ...props }) {
  const { isValid } = useFormState();
  return <AppButton isDisabled={isDisabled || !isValid} label={label} {...props} />;
}

/**
 * The screen around a form: header, discard guard, save failure and `actions`. `recordForm` comes
 * from useRecordForm. `onExit` replaces going back once the form is finished.
 */
export function FormFrame({ recordForm, title, subtitle, actions, onDiscard, onExit, children }) {
  const { form, isFinished, hasSaveFailed } = recordForm;
  const footer = (
    <>
      <FieldError
        message={hasSaveFailed ? `${WRITE_FAILURE_MESSAGE} What you entered is still here.` : null}
      />
      {actions}
    </>
  );
  return (
    <FormProvider {...form}>
      <ScreenFrame footer={footer} header={<TitleBar isForm subtitle={subtitle} title={title} />}>
        {children}
      </ScreenFrame>
      <DiscardGuard isFinished={isFinished} onDiscard={onDiscard} onExit={onExit} />
    </FormProvider>
  );
}
