// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/codes`,
        method: 'POST',
        body: queryArg.signInCodeCreate,
      }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/codes/verify`,
        method: 'POST',
        body: queryArg.signInCodeVerification,
      }),
    }),
    createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
      query: (queryArg) => ({
        url: `/auth/session`,
        method: 'POST',
        body: queryArg.sessionCreate,
      }),
    }),
    deleteSession: build.mutation<DeleteSessionApiResponse, DeleteSessionApiArg>({
      query: () => ({ url: `/auth/session`, method: 'DELETE' }),
    }),
    deleteOtherSessions: build.mutation<DeleteOtherSessionsApiResponse, DeleteOtherSessionsApiArg>({
      query: () => ({ url: `/auth/other-sessions`, method: 'DELETE' }),
    }),
    getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
      query: () => ({ url: `/users/me` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/users/me`, method: 'DELETE' }),
    }),
    updateCurrentUser: build.mutation<UpdateCurrentUserApiResponse, UpdateCurrentUserApiArg>({
      query: (queryArg) => ({
        url: `/users/me`,
        method: 'PATCH',
        body: queryArg.userUpdate,
      }),
    }),
    listGroups: build.query<ListGroupsApiResponse, ListGroupsApiArg>({
      query: () => ({ url: `/groups` }),
    }),
    createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups`,
        method: 'POST',
        body: queryArg.groupCreate,
      }),
    }),
    getGroup: build.query<GetGroupApiResponse, GetGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
      }),
    }),
    updateGroup: build.mutation<UpdateGroupApiResponse, UpdateGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
        method: 'PUT',
        body: queryArg.groupUpdate,
      }),
    }),
    deleteGroup: build.mutation<DeleteGroupApiResponse, DeleteGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
        method: 'DELETE',
      }),
    }),
    transferCreatorRole: build.mutation<TransferCreatorRoleApiResponse, TransferCreatorRoleApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/creator`,
        method: 'PUT',
        body: queryArg.creatorUpdate,
      }),
    }),
    listChanges: build.query<ListChangesApiResponse, ListChangesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/changes`,
        params: {
          afterRevision: queryArg.afterRevision,
          firstSequence: queryArg.firstSequence,
          lastSequence: queryArg.lastSequence,
        },
      }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members`,
      }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/profile`,
        method: 'PUT',
        body: queryArg.profileUpdate,
      }),
    }),
    leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/profile`,
        method: 'DELETE',
      }),
    }),
    getInvite: build.query<GetInviteApiResponse, GetInviteApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/invite`,
      }),
    }),
    replaceInvite: build.mutation<ReplaceInviteApiResponse, ReplaceInviteApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/invite`,
        method: 'POST',
      }),
    }),
    previewInvite: build.query<PreviewInviteApiResponse, PreviewInviteApiArg>({
      query: (queryArg) => ({
        url: `/invites/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
    getInviteMembership: build.query<GetInviteMembershipApiResponse, GetInviteMembershipApiArg>({
      query: (queryArg) => ({
        url: `/invites/${encodeURIComponent(String(queryArg.token))}/membership`,
      }),
    }),
    acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>({
      query: (queryArg) => ({
        url: `/invites/${encodeURIComponent(String(queryArg.token))}/accept`,
        method: 'POST',
      }),
    }),
    joinAsGuest: build.mutation<JoinAsGuestApiResponse, JoinAsGuestApiArg>({
      query: (queryArg) => ({
        url: `/guests/join`,
        method: 'POST',
        body: queryArg.guestJoin,
      }),
    }),
    createGuestSession: build.mutation<CreateGuestSessionApiResponse, CreateGuestSessionApiArg>({
      query: (queryArg) => ({
        url: `/guests/session`,
        method: 'POST',
        body: queryArg.guestSessionCreate,
      }),
    }),
    listGuestGroups: build.mutation<ListGuestGroupsApiResponse, ListGuestGroupsApiArg>({
      query: (queryArg) => ({
        url: `/guests/groups`,
        method: 'POST',
        body: queryArg.deviceCredential,
      }),
    }),
    getGuestMembership: build.mutation<GetGuestMembershipApiResponse, GetGuestMembershipApiArg>({
      query: (queryArg) => ({
        url: `/guests/membership`,
        method: 'POST',
        body: queryArg.guestMembershipLookup,
      }),
    }),
    createTransfer: build.mutation<CreateTransferApiResponse, CreateTransferApiArg>({
      query: () => ({ url: `/guests/transfers`, method: 'POST' }),
    }),
    previewTransfer: build.query<PreviewTransferApiResponse, PreviewTransferApiArg>({
      query: (queryArg) => ({
        url: `/guests/transfers/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
    cancelTransfer: build.mutation<CancelTransferApiResponse, CancelTransferApiArg>({
      query: (queryArg) => ({
        url: `/guests/transfers/${encodeURIComponent(String(queryArg.token))}`,
        method: 'DELETE',
      }),
    }),
    acceptTransfer: build.mutation<AcceptTransferApiResponse, AcceptTransferApiArg>({
      query: (queryArg) => ({
        url: `/guests/transfers/${encodeURIComponent(String(queryArg.token))}/accept`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listGuestDevices: build.query<ListGuestDevicesApiResponse, ListGuestDevicesApiArg>({
      query: () => ({ url: `/guests/devices` }),
    }),
    unlinkGuestDevice: build.mutation<UnlinkGuestDeviceApiResponse, UnlinkGuestDeviceApiArg>({
      query: (queryArg) => ({
        url: `/guests/devices/${encodeURIComponent(String(queryArg.deviceId))}`,
        method: 'DELETE',
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/messages`,
        params: {
          beforeSequence: queryArg.beforeSequence,
          afterSequence: queryArg.afterSequence,
          aroundSequence: queryArg.aroundSequence,
          limit: queryArg.limit,
        },
      }),
    }),
    listReceipts: build.query<ListReceiptsApiResponse, ListReceiptsApiArg>({
      query: (queryArg) => ({
        url: `/messages/${encodeURIComponent(String(queryArg.messageId))}/receipts`,
      }),
    }),
    listReadCounts: build.query<ListReadCountsApiResponse, ListReadCountsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/read-counts`,
        params: {
          firstSequence: queryArg.firstSequence,
          lastSequence: queryArg.lastSequence,
        },
      }),
    }),
    updateReadCursor: build.mutation<UpdateReadCursorApiResponse, UpdateReadCursorApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/read-cursor`,
        method: 'PUT',
        body: queryArg.readCursorUpdate,
      }),
    }),
    searchMessages: build.query<SearchMessagesApiResponse, SearchMessagesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/search`,
        params: {
          q: queryArg.q,
          beforeSequence: queryArg.beforeSequence,
          limit: queryArg.limit,
        },
      }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media`,
        method: 'POST',
        body: queryArg.body,
        params: {
          groupId: queryArg.groupId,
        },
      }),
    }),
    getMediaFile: build.query<GetMediaFileApiResponse, GetMediaFileApiArg>({
      query: (queryArg) => ({
        url: `/media/${encodeURIComponent(String(queryArg.groupId))}/${encodeURIComponent(String(queryArg.fileName))}`,
        params: {
          download: queryArg.download,
        },
      }),
    }),
    listMedia: build.query<ListMediaApiResponse, ListMediaApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/media`,
        params: {
          beforeSequence: queryArg.beforeSequence,
          limit: queryArg.limit,
        },
      }),
    }),
    uploadAvatar: build.mutation<UploadAvatarApiResponse, UploadAvatarApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/profile/avatar`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteAvatar: build.mutation<DeleteAvatarApiResponse, DeleteAvatarApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/profile/avatar`,
        method: 'DELETE',
      }),
    }),
    getMeeting: build.query<GetMeetingApiResponse, GetMeetingApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/meeting`,
      }),
    }),
    saveMeeting: build.mutation<SaveMeetingApiResponse, SaveMeetingApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/meeting`,
        method: 'PUT',
        body: queryArg.meetingUpdate,
      }),
    }),
    clearMeeting: build.mutation<ClearMeetingApiResponse, ClearMeetingApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/meeting`,
        method: 'DELETE',
      }),
    }),
    downloadMeetingCalendar: build.query<
      DownloadMeetingCalendarApiResponse,
      DownloadMeetingCalendarApiArg
    >({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/meeting.ics`,
      }),
    }),
    setPushToken: build.mutation<SetPushTokenApiResponse, SetPushTokenApiArg>({
      query: (queryArg) => ({
        url: `/push-token`,
        method: 'PUT',
        body: queryArg.pushTokenUpdate,
      }),
    }),
    deletePushToken: build.mutation<DeletePushTokenApiResponse, DeletePushTokenApiArg>({
      query: () => ({ url: `/push-token`, method: 'DELETE' }),
    }),
    setGroupMute: build.mutation<SetGroupMuteApiResponse, SetGroupMuteApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/mute`,
        method: 'PUT',
        body: queryArg.groupMuteUpdate,
      }),
    }),
    listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
      query: () => ({ url: `/blocks` }),
    }),
    blockProfile: build.mutation<BlockProfileApiResponse, BlockProfileApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.profileId))}`,
        method: 'PUT',
      }),
    }),
    unblockProfile: build.mutation<UnblockProfileApiResponse, UnblockProfileApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.profileId))}`,
        method: 'DELETE',
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.reportCreate,
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.profileId))}/remove`,
        method: 'POST',
      }),
    }),
    banMember: build.mutation<BanMemberApiResponse, BanMemberApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.profileId))}/ban`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    unbanMember: build.mutation<UnbanMemberApiResponse, UnbanMemberApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.profileId))}/unban`,
        method: 'POST',
      }),
    }),
    listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
      query: (queryArg) => ({
        url: `/operator/reports`,
        params: {
          status: queryArg.status,
          reason: queryArg.reason,
          beforeId: queryArg.beforeId,
          limit: queryArg.limit,
        },
      }),
    }),
    getReport: build.query<GetReportApiResponse, GetReportApiArg>({
      query: (queryArg) => ({
        url: `/operator/reports/${encodeURIComponent(String(queryArg.reportId))}`,
      }),
    }),
    createReportAction: build.mutation<CreateReportActionApiResponse, CreateReportActionApiArg>({
      query: (queryArg) => ({
        url: `/operator/reports/${encodeURIComponent(String(queryArg.reportId))}/actions`,
        method: 'POST',
        body: queryArg.reportActionCreate,
      }),
    }),
    deleteGuest: build.mutation<DeleteGuestApiResponse, DeleteGuestApiArg>({
      query: () => ({ url: `/guests/me`, method: 'DELETE' }),
    }),
    deleteGuestByDevice: build.mutation<DeleteGuestByDeviceApiResponse, DeleteGuestByDeviceApiArg>({
      query: (queryArg) => ({
        url: `/guests/deletion`,
        method: 'POST',
        body: queryArg.guestSessionCreate,
      }),
    }),
    getCurrentCall: build.query<GetCurrentCallApiResponse, GetCurrentCallApiArg>({
      query: () => ({ url: `/calls/current` }),
    }),
    listMissedCalls: build.query<ListMissedCallsApiResponse, ListMissedCallsApiArg>({
      query: () => ({ url: `/calls/missed` }),
    }),
    dismissMissedCall: build.mutation<DismissMissedCallApiResponse, DismissMissedCallApiArg>({
      query: (queryArg) => ({
        url: `/calls/missed/${encodeURIComponent(String(queryArg.callId))}`,
        method: 'DELETE',
      }),
    }),
    getIceServers: build.query<GetIceServersApiResponse, GetIceServersApiArg>({
      query: () => ({ url: `/calls/ice-servers` }),
    }),
    getCall: build.query<GetCallApiResponse, GetCallApiArg>({
      query: (queryArg) => ({
        url: `/calls/${encodeURIComponent(String(queryArg.callId))}`,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  signInCodeCreate: SignInCodeCreate;
};
export type VerifySignInCodeApiResponse = /** status 200 Successful Response */ AuthorizationData;
export type VerifySignInCodeApiArg = {
  signInCodeVerification: SignInCodeVerification;
};
export type CreateSessionApiResponse = /** status 200 Successful Response */ SessionData;
export type CreateSessionApiArg = {
  sessionCreate: SessionCreate;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type DeleteOtherSessionsApiResponse = unknown;
export type DeleteOtherSessionsApiArg = void;
export type GetCurrentUserApiResponse = /** status 200 Successful Response */ UserData;
export type GetCurrentUserApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateCurrentUserApiResponse = /** status 200 Successful Response */ UserData;
export type UpdateCurrentUserApiArg = {
  userUpdate: UserUpdate;
};
export type ListGroupsApiResponse = /** status 200 Successful Response */ GroupList;
export type ListGroupsApiArg = void;
export type CreateGroupApiResponse = /** status 200 Successful Response */ GroupData;
export type CreateGroupApiArg = {
  groupCreate: GroupCreate;
};
export type GetGroupApiResponse = /** status 200 Successful Response */ GroupData;
export type GetGroupApiArg = {
  groupId: string;
};
export type UpdateGroupApiResponse = /** status 200 Successful Response */ GroupData;
export type UpdateGroupApiArg = {
  groupId: string;
  groupUpdate: GroupUpdate;
};
export type DeleteGroupApiResponse = unknown;
export type DeleteGroupApiArg = {
  groupId: string;
};
export type TransferCreatorRoleApiResponse = unknown;
export type TransferCreatorRoleApiArg = {
  groupId: string;
  creatorUpdate: CreatorUpdate;
};
export type ListChangesApiResponse = /** status 200 Successful Response */ GroupChanges;
export type ListChangesApiArg = {
  groupId: string;
  afterRevision: number;
  /** The first message in `readCounts`. */
  firstSequence?: number;
  /** The last message in `readCounts`. */
  lastSequence?: number;
};
export type ListMembersApiResponse = /** status 200 Successful Response */ ProfilePage;
export type ListMembersApiArg = {
  groupId: string;
};
export type UpdateProfileApiResponse = /** status 200 Successful Response */ OwnProfileData;
export type UpdateProfileApiArg = {
  groupId: string;
  profileUpdate: ProfileUpdate;
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  groupId: string;
};
export type GetInviteApiResponse = /** status 200 Successful Response */ InviteData;
export type GetInviteApiArg = {
  groupId: string;
};
export type ReplaceInviteApiResponse = /** status 200 Successful Response */ InviteData;
export type ReplaceInviteApiArg = {
  groupId: string;
};
export type PreviewInviteApiResponse = /** status 200 Successful Response */ InvitePreview;
export type PreviewInviteApiArg = {
  token: string;
};
export type GetInviteMembershipApiResponse = /** status 200 Successful Response */ InviteMembership;
export type GetInviteMembershipApiArg = {
  token: string;
};
export type AcceptInviteApiResponse = /** status 200 Successful Response */ GroupData;
export type AcceptInviteApiArg = {
  token: string;
};
export type JoinAsGuestApiResponse = /** status 200 Successful Response */ GuestSession;
export type JoinAsGuestApiArg = {
  guestJoin: GuestJoin;
};
export type CreateGuestSessionApiResponse = /** status 200 Successful Response */ GuestSession;
export type CreateGuestSessionApiArg = {
  guestSessionCreate: GuestSessionCreate;
};
export type ListGuestGroupsApiResponse = /** status 200 Successful Response */ GroupPage;
export type ListGuestGroupsApiArg = {
  deviceCredential: DeviceCredential;
};
export type GetGuestMembershipApiResponse = /** status 200 Successful Response */ InviteMembership;
export type GetGuestMembershipApiArg = {
  guestMembershipLookup: GuestMembershipLookup;
};
export type CreateTransferApiResponse = /** status 200 Successful Response */ TransferData;
export type CreateTransferApiArg = void;
export type PreviewTransferApiResponse = /** status 200 Successful Response */ TransferPreview;
export type PreviewTransferApiArg = {
  token: string;
};
export type CancelTransferApiResponse = unknown;
export type CancelTransferApiArg = {
  token: string;
};
export type AcceptTransferApiResponse = /** status 200 Successful Response */ TransferResult;
export type AcceptTransferApiArg = {
  token: string;
  body: DeviceCredential | null;
};
export type ListGuestDevicesApiResponse = /** status 200 Successful Response */ GuestDevicePage;
export type ListGuestDevicesApiArg = void;
export type UnlinkGuestDeviceApiResponse = unknown;
export type UnlinkGuestDeviceApiArg = {
  deviceId: string;
};
export type ListMessagesApiResponse = /** status 200 Successful Response */ HistoryPage;
export type ListMessagesApiArg = {
  groupId: string;
  beforeSequence?: number | null;
  afterSequence?: number | null;
  aroundSequence?: number | null;
  limit?: number;
};
export type ListReceiptsApiResponse = /** status 200 Successful Response */ ReceiptPage;
export type ListReceiptsApiArg = {
  messageId: string;
};
export type ListReadCountsApiResponse = /** status 200 Successful Response */ ReadCounts;
export type ListReadCountsApiArg = {
  groupId: string;
  firstSequence: number;
  lastSequence: number;
};
export type UpdateReadCursorApiResponse = unknown;
export type UpdateReadCursorApiArg = {
  groupId: string;
  readCursorUpdate: ReadCursorUpdate;
};
export type SearchMessagesApiResponse = /** status 200 Successful Response */ MessagePage;
export type SearchMessagesApiArg = {
  groupId: string;
  q: string;
  beforeSequence?: number | null;
  limit?: number;
};
export type UploadMediaApiResponse = /** status 200 Successful Response */ AttachmentData;
export type UploadMediaApiArg = {
  groupId: string;
  body: {
    file: Blob;
  };
};
export type GetMediaFileApiResponse = unknown;
export type GetMediaFileApiArg = {
  groupId: string;
  fileName: string;
  download?: boolean;
};
export type ListMediaApiResponse = /** status 200 Successful Response */ MediaPage;
export type ListMediaApiArg = {
  groupId: string;
  beforeSequence?: number | null;
  /** Counts messages, not attachments. */
  limit?: number;
};
export type UploadAvatarApiResponse = /** status 200 Successful Response */ OwnProfileData;
export type UploadAvatarApiArg = {
  groupId: string;
  body: {
    file: Blob;
  };
};
export type DeleteAvatarApiResponse = /** status 200 Successful Response */ OwnProfileData;
export type DeleteAvatarApiArg = {
  groupId: string;
};
export type GetMeetingApiResponse = /** status 200 Successful Response */ MeetingData;
export type GetMeetingApiArg = {
  groupId: string;
};
export type SaveMeetingApiResponse = /** status 200 Successful Response */ MeetingData;
export type SaveMeetingApiArg = {
  groupId: string;
  meetingUpdate: MeetingUpdate;
};
export type ClearMeetingApiResponse = unknown;
export type ClearMeetingApiArg = {
  groupId: string;
};
export type DownloadMeetingCalendarApiResponse = unknown;
export type DownloadMeetingCalendarApiArg = {
  groupId: string;
};
export type SetPushTokenApiResponse = unknown;
export type SetPushTokenApiArg = {
  pushTokenUpdate: PushTokenUpdate;
};
export type DeletePushTokenApiResponse = unknown;
export type DeletePushTokenApiArg = void;
export type SetGroupMuteApiResponse = /** status 200 Successful Response */ OwnProfileData;
export type SetGroupMuteApiArg = {
  groupId: string;
  groupMuteUpdate: GroupMuteUpdate;
};
export type ListBlocksApiResponse = /** status 200 Successful Response */ BlockPage;
export type ListBlocksApiArg = void;
export type BlockProfileApiResponse = unknown;
export type BlockProfileApiArg = {
  profileId: string;
};
export type UnblockProfileApiResponse = unknown;
export type UnblockProfileApiArg = {
  profileId: string;
};
export type CreateReportApiResponse = /** status 200 Successful Response */ ReportData;
export type CreateReportApiArg = {
  reportCreate: ReportCreate;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  profileId: string;
  groupId: string;
};
export type BanMemberApiResponse = unknown;
export type BanMemberApiArg = {
  profileId: string;
  groupId: string;
  body: BanCreate | null;
};
export type UnbanMemberApiResponse = unknown;
export type UnbanMemberApiArg = {
  profileId: string;
  groupId: string;
};
export type ListReportsApiResponse = /** status 200 Successful Response */ ReportPage;
export type ListReportsApiArg = {
  status?: ReportStatus;
  reason?: ReportReason | null;
  /** The last report of the previous page. */
  beforeId?: string | null;
  limit?: number;
};
export type GetReportApiResponse = /** status 200 Successful Response */ ReportDetailData;
export type GetReportApiArg = {
  reportId: string;
};
export type CreateReportActionApiResponse = /** status 200 Successful Response */ ReportDetailData;
export type CreateReportActionApiArg = {
  reportId: string;
  reportActionCreate: ReportActionCreate;
};
export type DeleteGuestApiResponse = unknown;
export type DeleteGuestApiArg = void;
export type DeleteGuestByDeviceApiResponse = unknown;
export type DeleteGuestByDeviceApiArg = {
  guestSessionCreate: GuestSessionCreate;
};
export type GetCurrentCallApiResponse = /** status 200 Successful Response */ CurrentCallData;
export type GetCurrentCallApiArg = void;
export type ListMissedCallsApiResponse = /** status 200 Successful Response */ CallPage;
export type ListMissedCallsApiArg = void;
export type DismissMissedCallApiResponse = unknown;
export type DismissMissedCallApiArg = {
  callId: string;
};
export type GetIceServersApiResponse = /** status 200 Successful Response */ IceConfigurationData;
export type GetIceServersApiArg = void;
export type GetCallApiResponse = /** status 200 Successful Response */ CallData;
export type GetCallApiArg = {
  callId: string;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ HealthData;
export type GetHealthApiArg = void;
export type ErrorCode =
  | 'validation_failed'
  | 'payload_too_large'
  | 'not_found'
  | 'rate_limited'
  | 'origin_not_allowed'
  | 'internal_error'
  | 'service_unavailable'
  | 'authentication_required'
  | 'account_suspended'
  | 'app_user_required'
  | 'guest_required'
  | 'operator_required'
  | 'email_invalid'
  | 'redirect_uri_not_allowed'
  | 'sign_in_code_invalid'
  | 'sign_in_code_expired'
  | 'sign_in_attempts_exceeded'
  | 'sign_in_locked'
  | 'authorization_code_invalid'
  | 'membership_required'
  | 'profile_incomplete'
  | 'profile_not_found'
  | 'display_name_taken'
  | 'member_banned'
  | 'creator_required'
  | 'creator_transfer_required'
  | 'creator_candidate_invalid'
  | 'group_full'
  | 'group_limit_reached'
  | 'group_read_only'
  | 'invite_not_found'
  | 'invite_revoked'
  | 'invite_expired'
  | 'transfer_not_found'
  | 'transfer_expired'
  | 'transfer_used'
  | 'already_member'
  | 'message_empty'
  | 'message_not_found'
  | 'message_deleted'
  | 'sender_required'
  | 'edit_window_expired'
  | 'reaction_limit_reached'
  | 'attachment_invalid'
  | 'media_empty'
  | 'media_unsupported'
  | 'media_corrupt'
  | 'photo_too_large'
  | 'photo_resolution_too_high'
  | 'video_too_large'
  | 'video_too_long'
  | 'storage_full'
  | 'meeting_not_found'
  | 'meeting_end_not_after_start'
  | 'meeting_started'
  | 'self_ban'
  | 'self_removal'
  | 'self_block'
  | 'self_report'
  | 'report_duplicate'
  | 'call_not_found'
  | 'call_ended'
  | 'call_in_progress'
  | 'callee_unavailable';
export type ErrorBody = {
  code: ErrorCode;
  message: string;
  params: {
    [key: string]: string | number;
  };
};
export type Language = 'ja' | 'en' | 'zh-Hans' | 'zh-Hant' | 'ko' | 'es';
export type SignInCodeCreate = {
  email: string;
  /** PKCE challenge, method S256. */
  codeChallenge: string;
  redirectUri: string;
  language: Language;
};
export type AuthorizationData = {
  /** The redirect URI with `code` and `state` parameters. */
  redirectUrl: string;
};
export type SignInCodeVerification = {
  email: string;
  code: string;
  /** PKCE challenge, method S256. */
  codeChallenge: string;
  state: string;
};
export type UserData = {
  id: string;
  email: string;
  uiLanguage: Language | 'system';
  notificationsEnabled: boolean;
  isOperator: boolean;
};
export type SessionData = {
  token: string;
  user: UserData;
};
export type SessionCreate = {
  code: string;
  codeVerifier: string;
};
export type UserUpdate = {
  uiLanguage?: Language | 'system' | null;
  /** Used for mail and push while `uiLanguage` is `system`. */
  deviceLanguage?: Language | null;
  notificationsEnabled?: boolean | null;
};
export type Role = 'creator' | 'member';
export type ProfileStatus = 'active' | 'left' | 'removed' | 'banned';
export type OwnProfileData = {
  id: string;
  groupId: string;
  displayName: string | null;
  avatarUrl: string | null;
  role: Role;
  status: ProfileStatus;
  /** The profile is active and complete. */
  isMember: boolean;
  isGuest: boolean;
  isDeleted: boolean;
  revision: number;
  joinedAt: string;
  lastReadSequence: number;
  isMuted: boolean;
};
export type AttachmentKind = 'photo' | 'video';
export type QuoteData = {
  id: string;
  sequence: number;
  revision: number;
  senderProfileId: string;
  body: string;
  attachmentKinds: AttachmentKind[];
  deletedAt: string | null;
};
export type AttachmentStatus = 'ready' | 'converting' | 'unavailable';
export type AttachmentData = {
  id: string;
  kind: AttachmentKind;
  status: AttachmentStatus;
  storagePath: string;
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  durationSec: number | null;
  bytes: number;
};
export type ReactionData = {
  emoji: string;
  profileIds: string[];
};
export type MessageData = {
  id: string;
  groupId: string;
  clientId: string;
  sequence: number;
  revision: number;
  senderProfileId: string;
  body: string;
  replyTo: QuoteData | null;
  attachments: AttachmentData[];
  reactions: ReactionData[];
  readCount: number;
  createdAt: string;
  editedAt: string | null;
  deletedAt: string | null;
};
export type ProfileData = {
  id: string;
  groupId: string;
  displayName: string | null;
  avatarUrl: string | null;
  role: Role;
  status: ProfileStatus;
  /** The profile is active and complete. */
  isMember: boolean;
  isGuest: boolean;
  isDeleted: boolean;
  revision: number;
  joinedAt: string;
};
export type RsvpAnswer = 'going' | 'maybe' | 'no';
export type RsvpData = {
  profileId: string;
  answer: RsvpAnswer;
};
export type MeetingData = {
  id: string;
  groupId: string;
  revision: number;
  title: string;
  startsAt: string;
  endsAt: string | null;
  timeZone: string;
  place: string | null;
  note: string | null;
  rsvps: RsvpData[];
};
export type GroupData = {
  id: string;
  name: string;
  description: string | null;
  revision: number;
  memberCount: number;
  isReadOnly: boolean;
  createdAt: string;
  currentProfile: OwnProfileData;
  lastMessage: MessageData | null;
  lastMessageSender: ProfileData | null;
  /** Counted up to 100. */
  unreadCount: number;
  meeting: MeetingData | null;
};
export type BlockData = {
  profile: ProfileData;
  groupName: string;
  createdAt: string;
};
export type GroupList = {
  items: GroupData[];
  hasMore: boolean;
  /** Clients derive their clock offset from it. */
  serverTime: string;
  /** The items of `GET /blocks`. */
  blocks: BlockData[];
};
export type GroupCreate = {
  name: string;
  description?: string | null;
  clientId: string;
};
export type GroupUpdate = {
  name: string;
  description?: string | null;
};
export type CreatorUpdate = {
  profileId: string;
};
export type ReadCount = {
  messageId: string;
  readCount: number;
};
export type GroupChanges = {
  revision: number;
  messages: MessageData[];
  profiles: ProfileData[];
  group: GroupData;
  meeting: MeetingData | null;
  readCounts: ReadCount[];
  hasMore: boolean;
};
export type ProfilePage = {
  items: ProfileData[];
  hasMore: boolean;
};
export type ProfileUpdate = {
  displayName: string;
};
export type InviteData = {
  token: string;
  url: string;
  expiresAt: string;
  isExpired: boolean;
};
export type InvitePreview = {
  groupName: string;
  description: string | null;
  memberCount: number;
  isFull: boolean;
};
export type InviteMembership = {
  /** Set when the caller is already in the group. */
  groupId: string | null;
  displayName: string | null;
  isBanned: boolean;
};
export type GuestSession = {
  token: string;
  profile: OwnProfileData;
};
export type GuestJoin = {
  inviteToken: string;
  displayName: string;
  deviceKey: string;
};
export type GuestSessionCreate = {
  deviceKey?: string | null;
  groupId: string;
};
export type GroupPage = {
  items: GroupData[];
  hasMore: boolean;
  /** Clients derive their clock offset from it. */
  serverTime: string;
};
export type DeviceCredential = {
  deviceKey?: string | null;
};
export type GuestMembershipLookup = {
  deviceKey?: string | null;
  inviteToken: string;
};
export type TransferData = {
  id: string;
  token: string;
  url: string;
  expiresAt: string;
};
export type TransferPreview = {
  groupName: string;
  displayName: string;
  expiresAt: string;
};
export type TransferResult = {
  profile: OwnProfileData;
  /** The guest token. Null for an app user. */
  token: string | null;
};
export type GuestDeviceData = {
  id: string;
  browserName: string | null;
  systemName: string | null;
  linkedAt: string;
  lastUsedAt: string;
  isCurrent: boolean;
};
export type GuestDevicePage = {
  items: GuestDeviceData[];
  hasMore: boolean;
};
export type HistoryPage = {
  items: MessageData[];
  hasMore: boolean;
  hasOlder: boolean;
  hasNewer: boolean;
};
export type ReceiptData = {
  profileId: string;
  readAt: string;
};
export type ReceiptPage = {
  items: ReceiptData[];
  hasMore: boolean;
};
export type ReadCounts = {
  groupId: string;
  counts: ReadCount[];
};
export type ReadCursorUpdate = {
  sequence: number;
};
export type MessagePage = {
  items: MessageData[];
  hasMore: boolean;
};
export type MediaItemData = {
  id: string;
  kind: AttachmentKind;
  status: AttachmentStatus;
  storagePath: string;
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  durationSec: number | null;
  bytes: number;
  messageId: string;
  sequence: number;
  senderProfileId: string;
  createdAt: string;
};
export type MediaPage = {
  items: MediaItemData[];
  hasMore: boolean;
};
export type MeetingUpdate = {
  title: string;
  startsAt: string;
  endsAt?: string | null;
  timeZone: string;
  place?: string | null;
  note?: string | null;
};
export type PushTokenUpdate = {
  pushToken: string;
};
export type GroupMuteUpdate = {
  isMuted: boolean;
};
export type BlockPage = {
  items: BlockData[];
  hasMore: boolean;
};
export type ReportReason = 'spam' | 'harassment' | 'sexual' | 'violence' | 'other';
export type ReportStatus = 'open' | 'reviewed' | 'actioned';
export type ReportData = {
  id: string;
  reporterProfileId: string;
  targetProfileId: string;
  messageId: string | null;
  reason: ReportReason;
  detail: string | null;
  status: ReportStatus;
  createdAt: string;
};
export type ReportCreate = {
  targetProfileId: string;
  messageId?: string | null;
  reason: ReportReason;
  detail?: string | null;
};
export type BanCreate = {
  deleteMessages?: boolean;
  replaceInvite?: boolean;
};
export type ReportSummaryData = {
  id: string;
  reporterProfileId: string;
  targetProfileId: string;
  messageId: string | null;
  reason: ReportReason;
  detail: string | null;
  status: ReportStatus;
  createdAt: string;
  groupId: string;
  groupName: string;
  reporterName: string | null;
  targetName: string | null;
  isTargetGuest: boolean;
  messageBody: string | null;
  messageCreatedAt: string | null;
  attachmentIds: string[];
};
export type ReportCountsData = {
  open: number;
  reviewed: number;
  actioned: number;
};
export type ReportPage = {
  items: ReportSummaryData[];
  hasMore: boolean;
  /** The reports of each status, for all reasons. */
  counts: ReportCountsData;
  /** The reports that match `status` and `reason`. */
  matchCount: number;
};
export type ReportedGroupData = {
  memberCount: number;
  creatorName: string | null;
};
export type ReportActionKind =
  'mark_reviewed' | 'mark_actioned' | 'reopen' | 'delete_message' | 'suspend' | 'restore';
export type ReportActionData = {
  id: string;
  kind: ReportActionKind;
  /** Null after the operator's account is deleted. */
  operatorEmail: string | null;
  createdAt: string;
};
export type ReportDetailData = {
  id: string;
  reporterProfileId: string;
  targetProfileId: string;
  messageId: string | null;
  reason: ReportReason;
  detail: string | null;
  status: ReportStatus;
  createdAt: string;
  groupId: string;
  groupName: string;
  reporterName: string | null;
  targetName: string | null;
  isTargetGuest: boolean;
  messageBody: string | null;
  messageCreatedAt: string | null;
  attachmentIds: string[];
  /** Null after the group is deleted. */
  group: ReportedGroupData | null;
  /** Null after the group is deleted. */
  targetProfile: ProfileData | null;
  isTargetSuspended: boolean;
  /** The text now differs from `messageBody`. */
  isMessageEdited: boolean;
  isMessageDeleted: boolean;
  /** Those of `attachmentIds` that remain. */
  attachments: AttachmentData[];
  /** The latest earlier reports on the same person, in any group. */
  earlierReports: ReportSummaryData[];
  earlierReportCount: number;
  /** Oldest first. */
  actions: ReportActionData[];
};
export type ReportActionCreate = {
  kind: ReportActionKind;
};
export type CallState = 'ringing' | 'connected' | 'declined' | 'missed' | 'ended' | 'failed';
export type CallData = {
  id: string;
  state: CallState;
  /** Increases with each change of state. */
  version: number;
  groupId: string;
  groupName: string;
  /** The other person's profile in the group. */
  peer: ProfileData;
  /** The outgoing side sends the SDP offers. */
  isOutgoing: boolean;
  /** Declined because the callee was in another call. */
  isBusy: boolean;
  /** Another device of the same user started or answered the call. */
  isOnAnotherDevice: boolean;
  startedAt: string;
  /** Set while the call is ringing. */
  ringExpiresAt: string | null;
  connectedAt: string | null;
  endedAt: string | null;
};
export type CurrentCallData = {
  call: CallData | null;
};
export type CallPage = {
  items: CallData[];
  hasMore: boolean;
};
export type IceServerData = {
  urls: string[];
  username: string | null;
  credential: string | null;
};
export type IceConfigurationData = {
  iceServers: IceServerData[];
};
export type HealthData = {
  status: 'ok' | 'degraded';
};
export const {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useDeleteOtherSessionsMutation,
  useGetCurrentUserQuery,
  useDeleteAccountMutation,
  useUpdateCurrentUserMutation,
  useListGroupsQuery,
  useCreateGroupMutation,
  useGetGroupQuery,
  useUpdateGroupMutation,
  useDeleteGroupMutation,
  useTransferCreatorRoleMutation,
  useListChangesQuery,
  useListMembersQuery,
  useUpdateProfileMutation,
  useLeaveGroupMutation,
  useGetInviteQuery,
  useReplaceInviteMutation,
  usePreviewInviteQuery,
  useGetInviteMembershipQuery,
  useAcceptInviteMutation,
  useJoinAsGuestMutation,
  useCreateGuestSessionMutation,
  useListGuestGroupsMutation,
  useGetGuestMembershipMutation,
  useCreateTransferMutation,
  usePreviewTransferQuery,
  useCancelTransferMutation,
  useAcceptTransferMutation,
  useListGuestDevicesQuery,
  useUnlinkGuestDeviceMutation,
  useListMessagesQuery,
  useListReceiptsQuery,
  useListReadCountsQuery,
  useUpdateReadCursorMutation,
  useSearchMessagesQuery,
  useUploadMediaMutation,
  useGetMediaFileQuery,
  useListMediaQuery,
  useUploadAvatarMutation,
  useDeleteAvatarMutation,
  useGetMeetingQuery,
  useSaveMeetingMutation,
  useClearMeetingMutation,
  useDownloadMeetingCalendarQuery,
  useSetPushTokenMutation,
  useDeletePushTokenMutation,
  useSetGroupMuteMutation,
  useListBlocksQuery,
  useBlockProfileMutation,
  useUnblockProfileMutation,
  useCreateReportMutation,
  useRemoveMemberMutation,
  useBanMemberMutation,
  useUnbanMemberMutation,
  useListReportsQuery,
  useGetReportQuery,
  useCreateReportActionMutation,
  useDeleteGuestMutation,
  useDeleteGuestByDeviceMutation,
  useGetCurrentCallQuery,
  useListMissedCallsQuery,
  useDismissMissedCallMutation,
  useGetIceServersQuery,
  useGetCallQuery,
  useGetHealthQuery,
} = injectedRtkApi;
