import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);

  return (
    <OverlayCountContext value={setOpenCount}>
      <PortalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

interface OverlayProps {
  /** False during an exit animation, when the content is visible but takes no input. */
  isOpen: boolean;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Rendered in a portal, so it has no access to the contexts of its screen, such as the route. */
  children: ReactNode;
}

export function Overlay({ isOpen, onClose, children }: OverlayProps) {
  const overlayId = useId();
  const setOpenCount = useRequiredContext(OverlayCountContext, 'OverlayCountContext');
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    setOpenCount((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      setOpenCount((count) => count - 1);
    };
  }, [isOpen, setOpenCount]);

  return (
    <Portal>
      {/* The portal host renders an array, where a missing key remounts the remaining overlays. */}
      <View
        key={overlayId}
        aria-hidden={!isOpen}
        pointerEvents={isOpen ? 'auto' : 'none'}
        collapsable={false}
        className="absolute inset-0"
        onAccessibilityEscape={onClose}
      >
        {children}
      </View>
    </Portal>
  );
}
