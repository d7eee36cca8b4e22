import { router } from 'expo-router';

import { useToast } from './Toast';

/** Returns a function that confirms a save with `message` and offers the completed challenges. */
export function useChallengesToast(): (message: string) => void {
  const toast = useToast();
  return (message) =>
    toast.showMessage(`${message} All three challenges are complete!`, {
      label: 'Challenges',
      onPress: () => router.navigate('/challenges'),
    });
}
