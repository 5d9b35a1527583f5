import { useNavigation } from 'expo-router';

/**
 * Unlike the `router` methods, these dispatch at once. A screen that deletes its record thereby
 * loses focus in the same render, and keeps its content during the transition.
 */
export function useStackNavigation() {
  const navigation = useNavigation();
  return {
    goBack: () => navigation.goBack(),
    goToTab: (tabName) => navigation.popTo('(tabs)', { screen: tabName }),
  };
}
