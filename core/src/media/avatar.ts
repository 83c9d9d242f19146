import { api, type OwnProfileData } from '../api/generated';
import { receiveOwnProfile } from '../groups/groupsSlice';
import type { AppThunk } from '../store/context';
import type { LocalMedia } from './localMedia';
import { uploadMedia } from './uploadMedia';

// Without a connection, an iOS upload waits instead of failing.
const UPLOAD_TIMEOUT_MS = 30_000;

export function uploadAvatar(groupId: string, media: LocalMedia): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
    const upload = uploadMedia<OwnProfileData>(media, {
      url: `/groups/${groupId}/profile/avatar`,
      method: 'PUT',
      signal: controller.signal,
      onProgress: () => undefined,
    });
    dispatch(receiveOwnProfile(await dispatch(upload).finally(() => clearTimeout(timer))));
  };
}

export function deleteAvatar(groupId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const request = dispatch(api.endpoints.deleteAvatar.initiate({ groupId }, { track: false }));
    dispatch(receiveOwnProfile(await request.unwrap()));
  };
}
