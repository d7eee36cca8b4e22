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

  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
