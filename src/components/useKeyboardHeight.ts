import { useKeyboardState } from 'react-native-keyboard-controller';

export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
