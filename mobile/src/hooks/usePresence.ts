import { useEffect, useState } from 'react';

import { DURATIONS_MS } from '@/theme/motion';

/**
 * Returns `props` while `props.isOpen`, the last such props during the exit animation, and then
 * null. A caller can therefore clear the content of a modal in the update that closes it.
 */
export function usePresence<Props extends { isOpen: boolean }>(props: Props): Props | null {
  const [openProps, setOpenProps] = useState<Props | null>(null);
  const isExiting = !props.isOpen && openProps !== null;

  if (props.isOpen && openProps !== props) {
    setOpenProps(props);
  }

  useEffect(() => {
    if (!isExiting) {
      return;
    }
    const timer = setTimeout(() => setOpenProps(null), DURATIONS_MS.exit);
    return () => clearTimeout(timer);
  }, [isExiting]);

  return openProps;
}
