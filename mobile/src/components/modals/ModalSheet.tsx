import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { usePresence } from '@/hooks/usePresence';

import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

const MIN_BOTTOM_PADDING = 16;

interface ModalSheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  /** True when `children` is a `BottomSheetFlatList`, which brings its own title and padding. */
  hasList?: boolean;
  children: ReactNode;
}

function SheetContent({ title, children }: Pick<ModalSheetProps, 'title' | 'children'>) {
  const insets = useSafeAreaInsets();

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        className="px-5 pt-1"
        style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
      >
        {title ? (
          <AppText role="heading" variant="headlineSmall" className="mb-1">
            {title}
          </AppText>
        ) : null}
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

export function ModalSheet(props: ModalSheetProps) {
  const openProps = usePresence(props);
  if (!openProps) {
    return null;
  }
  const { title, hasList, onClose, children } = openProps;

  return (
    <Overlay isOpen={props.isOpen} onClose={onClose}>
      <SheetPanel isOpen={props.isOpen} onClose={onClose}>
        {hasList ? children : <SheetContent title={title}>{children}</SheetContent>}
      </SheetPanel>
    </Overlay>
  );
}
