import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Holds back the header, gesture and hardware back actions while `isDirty`. Once `isFinished`, it
 * leaves the screen from an effect, because the guard is lowered only after a render.
 */
export function useDiscardGuard({ isDirty, isFinished, onExit }) {
  const navigation = useNavigation();
  const exitScreen = useEffectEvent(() => (onExit ? onExit() : navigation.goBack()));
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (isFinished) exitScreen();
  }, [isFinished]);

  return {
    isConfirming: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
