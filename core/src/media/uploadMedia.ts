import { isAppError, RequestError } from '../api/errors';
import { parseResponse } from '../api/http';
import { endSession } from '../realtime/connectionSlice';
import type { AppThunk } from '../store/context';
import type { LocalMedia, UploadRequest } from './localMedia';

/** Uploads a local file to the API path `url`. Every failure is a `RequestError`. */
export function uploadMedia<Result>(
  media: LocalMedia,
  request: Omit<UploadRequest, 'token'>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _, { apiUrl, token, mediaFiles }) => {
    const { status, body } = await mediaFiles
      .uploadFile(media, { ...request, url: apiUrl + request.url, token })
      .catch((error: unknown) => {
        throw new RequestError(isAppError(error) ? error.code : 'network_error');
      });
    if (status === 401) {
      dispatch(endSession());
    }
    return parseResponse<Result>(status, body);
  };
}
