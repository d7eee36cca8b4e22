import noop from 'lodash/noop';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useToast } from './Toast';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/** Draws each `Overlay` above `children`, which screen readers skip while one is mounted. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View style={styles.content} aria-hidden={overlayCount > 0} collapsable={false}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

export function Overlay({ children }: PropsWithChildren): ReactNode {
  const setOverlayCount = use(OverlayCountContext);
  const { dismissMessage } = useToast();

  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    dismissMessage();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [dismissMessage, setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
