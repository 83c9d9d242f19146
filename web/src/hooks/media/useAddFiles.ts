import { addAttachments } from '@engawa/core/media/draftAttachments';
import { useAppDispatch } from '@engawa/core/store/hooks';

import { mediaFiles } from '@/services/mediaFiles';

/** Returns a function that adds files to the group's draft. */
export function useAddFiles(groupId: string): (files: File[]) => void {
  const dispatch = useAppDispatch();
  return (files) => void dispatch(addAttachments(groupId, files, mediaFiles.storeFile));
}
