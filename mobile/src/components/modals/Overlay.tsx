import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

interface OverlayStack {
  /** The last ID is the topmost overlay. */
  openIds: string[];
  setOpenIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Renders overlays above `children`. A screen reader reaches only the topmost layer. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [openIds, setOpenIds] = useState<string[]>([]);

  return (
    <OverlayStackContext value={{ openIds, setOpenIds }}>
      <PortalProvider>
        <View aria-hidden={openIds.length > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps {
  /** False during an exit animation, when the content is visible but takes no input. */
  isOpen: boolean;
  /** Called for Android's back button, VoiceOver's escape gesture and the screen's loss of focus. */
  onClose: () => void;
  /** Rendered in a portal, so it has no access to the contexts of its screen, such as the route. */
  children: ReactNode;
}

export function Overlay({ isOpen, onClose, children }: OverlayProps) {
  const overlayId = useId();
  const { openIds, setOpenIds } = useRequiredContext(OverlayStackContext, 'OverlayStackContext');
  const isCovered = openIds.slice(0, -1).includes(overlayId);
  const screenNavigation = useContext(NavigationContext);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    setOpenIds((ids) => [...ids, overlayId]);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      setOpenIds((ids) => ids.filter((id) => id !== overlayId));
    };
  }, [isOpen, overlayId, setOpenIds]);

  // A link or a notification can open another screen, which the overlay would otherwise cover.
  useEffect(() => {
    if (isOpen) {
      return screenNavigation?.addListener('blur', () => requestClose());
    }
  }, [isOpen, screenNavigation]);

  return (
    <Portal>
      {/* The portal host renders an array, where a missing key remounts the remaining overlays. */}
      <View
        key={overlayId}
        aria-hidden={!isOpen || isCovered}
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
