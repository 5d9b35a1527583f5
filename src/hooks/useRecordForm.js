import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { logHandledError } from '../utils/logging';

/**
 * Wraps react-hook-form for FormLayout. `onSave(values)` writes synchronously and throws on
 * failure. `retainedFields` keep their values on "Save and add another". The hook does not
 * subscribe to field values, so typing rerenders only the edited field.
 */
export function useRecordForm({
  schema,
  defaultValues,
  isEditing = false,
  retainedFields = [],
  onSave,
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'all' });
  const [isFinished, setIsFinished] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isSavingRef = useRef(false);
  const { trigger } = form;

  // An imported record can break a form-only rule, and the form must show why Save is disabled.
  useEffect(() => {
    if (isEditing) trigger();
  }, [isEditing, trigger]);

  /** Saves once, however often it is called meanwhile. Resolves the saved values or null. */
  async function save() {
    if (isSavingRef.current || isFinished) return null;
    isSavingRef.current = true;
    let savedValues = null;
    try {
      await form.handleSubmit((values) => {
        onSave(values);
        savedValues = values;
      })();
      setHasSaveFailed(false);
    } catch (error) {
      logHandledError(error);
      setHasSaveFailed(true);
    }
    Keyboard.dismiss();
    isSavingRef.current = false;
    return savedValues;
  }

  function finish() {
    // The ref blocks a second tap that arrives before the state update renders.
    isSavingRef.current = true;
    setIsFinished(true);
  }

  async function saveAndClose() {
    if (await save()) finish();
  }

  async function saveAndReset() {
    const savedValues = await save();
    if (!savedValues) return false;
    const retainedValues = Object.fromEntries(
      retainedFields.map((name) => [name, savedValues[name]]),
    );
    form.reset({ ...defaultValues, ...retainedValues });
    return true;
  }

  async function saveAndContinue() {
    const savedValues = await save();
    if (savedValues) form.reset(savedValues);
    return savedValues !== null;
  }

  return { form, isFinished, hasSaveFailed, saveAndClose, saveAndReset, saveAndContinue, finish };
}
