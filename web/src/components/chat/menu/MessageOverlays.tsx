import type { GroupData } from '@engawa/core/api/generated';
import type { ChatRow, MessageRow } from '@engawa/core/chat/rows';
import { lazy } from 'react';

import { LazyBoundary } from '@/components/ui/LazyBoundary';
import type { DialogRequest, MenuRequest } from '@/hooks/chat/useMessageActions';

const MessageContextMenu = lazy(() => import('./MessageContextMenu'));
const MessageDialog = lazy(() => import('./MessageDialog'));

interface MessageOverlaysProps {
  group: GroupData;
  rows: ChatRow[];
  menuRequest: MenuRequest | null;
  dialogRequest: DialogRequest | null;
  onCloseMenu: () => void;
  onCloseDialog: () => void;
}

/** Returns `requestedRow` itself once it has left the list, as it does after a block. */
function getCurrentRow(rows: ChatRow[], requestedRow: MessageRow): MessageRow {
  const row = rows.find(({ key }) => key === requestedRow.key);
  return row?.type === 'message' ? row : requestedRow;
}

export function MessageOverlays({
  group,
  rows,
  menuRequest,
  dialogRequest,
  onCloseMenu,
  onCloseDialog,
}: MessageOverlaysProps) {
  return (
    <>
      {menuRequest && (
        <LazyBoundary onClose={onCloseMenu}>
          <MessageContextMenu
            {...menuRequest}
            row={getCurrentRow(rows, menuRequest.row)}
            group={group}
            onClose={onCloseMenu}
          />
        </LazyBoundary>
      )}
      {dialogRequest && (
        <LazyBoundary onClose={onCloseDialog}>
          <MessageDialog
            type={dialogRequest.type}
            row={getCurrentRow(rows, dialogRequest.row)}
            onClose={onCloseDialog}
          />
        </LazyBoundary>
      )}
    </>
  );
}
