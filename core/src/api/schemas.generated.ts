// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** AttachmentData */
    AttachmentData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['AttachmentKind'];
      status: components['schemas']['AttachmentStatus'];
      /** Storagepath */
      storagePath: string;
      /** Url */
      url: string;
      /** Thumbnailurl */
      thumbnailUrl: string;
      /** Width */
      width: number;
      /** Height */
      height: number;
      /** Durationsec */
      durationSec: number | null;
      /** Bytes */
      bytes: number;
    };
    /**
     * AttachmentKind
     * @enum {string}
     */
    AttachmentKind: 'photo' | 'video';
    /**
     * AttachmentStatus
     * @enum {string}
     */
    AttachmentStatus: 'ready' | 'converting' | 'unavailable';
    /** AuthorizationData */
    AuthorizationData: {
      /**
       * Redirecturl
       * @description The redirect URI with `code` and `state` parameters.
       */
      redirectUrl: string;
    };
    /** BanCreate */
    BanCreate: {
      /**
       * Deletemessages
       * @default false
       */
      deleteMessages?: boolean;
      /**
       * Replaceinvite
       * @default false
       */
      replaceInvite?: boolean;
    };
    /** BlockData */
    BlockData: {
      profile: components['schemas']['ProfileData'];
      /** Groupname */
      groupName: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** BlockPage */
    BlockPage: {
      /** Items */
      items: components['schemas']['BlockData'][];
      /** Hasmore */
      hasMore: boolean;
    };
    /** BlockUpdate */
    BlockUpdate: {
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /**
       * Profileid
       * Format: uuid
       */
      profileId: string;
      /** Isblocked */
      isBlocked: boolean;
    };
    /**
     * CallData
     * @description A call as one device sees it.
     */
    CallData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      state: components['schemas']['CallState'];
      /**
       * Version
       * @description Increases with each change of state.
       */
      version: number;
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /** Groupname */
      groupName: string;
      /** @description The other person's profile in the group. */
      peer: components['schemas']['ProfileData'];
      /**
       * Isoutgoing
       * @description The outgoing side sends the SDP offers.
       */
      isOutgoing: boolean;
      /**
       * Isbusy
       * @description Declined because the callee was in another call.
       */
      isBusy: boolean;
      /**
       * Isonanotherdevice
       * @description Another device of the same user started or answered the call.
       */
      isOnAnotherDevice: boolean;
      /**
       * Startedat
       * Format: date-time
       */
      startedAt: string;
      /**
       * Ringexpiresat
       * @description Set while the call is ringing.
       */
      ringExpiresAt: string | null;
      /** Connectedat */
      connectedAt: string | null;
      /** Endedat */
      endedAt: string | null;
    };
    /** CallEnd */
    CallEnd: {
      /**
       * Callid
       * Format: uuid
       */
      callId: string;
      /**
       * Isfailed
       * @description The audio connection failed.
       * @default false
       */
      isFailed?: boolean;
    };
    /** CallInvite */
    CallInvite: {
      /**
       * Calleeprofileid
       * Format: uuid
       */
      calleeProfileId: string;
    };
    /** CallPage */
    CallPage: {
      /** Items */
      items: components['schemas']['CallData'][];
      /** Hasmore */
      hasMore: boolean;
    };
    /** CallReference */
    CallReference: {
      /**
       * Callid
       * Format: uuid
       */
      callId: string;
    };
    /**
     * CallSignal
     * @description Has either `description` or `candidate`.
     */
    CallSignal: {
      /**
       * Callid
       * Format: uuid
       */
      callId: string;
      /** @default null */
      description?: components['schemas']['SessionDescription'] | null;
      /** @default null */
      candidate?: components['schemas']['IceCandidate'] | null;
    };
    /**
     * CallState
     * @enum {string}
     */
    CallState: 'ringing' | 'connected' | 'declined' | 'missed' | 'ended' | 'failed';
    /** ClientEventPayloads */
    ClientEventPayloads: {
      'message:send': components['schemas']['MessageSend'];
      'message:edit': components['schemas']['MessageEdit'];
      'message:delete': components['schemas']['MessageDelete'];
      'reaction:toggle': components['schemas']['ReactionToggle'];
      'receipt:read': components['schemas']['ReceiptBatch'];
      'rsvp:set': components['schemas']['RsvpUpdate'];
      'call:invite': components['schemas']['CallInvite'];
      'call:answer': components['schemas']['CallReference'];
      'call:decline': components['schemas']['CallReference'];
      'call:end': components['schemas']['CallEnd'];
      'call:heartbeat': components['schemas']['CallReference'];
      'call:signal': components['schemas']['CallSignal'];
    };
    /** ClientEventResults */
    ClientEventResults: {
      'message:send': components['schemas']['MessageData'];
      'message:edit': components['schemas']['MessageData'];
      'message:delete': components['schemas']['MessageData'];
      'reaction:toggle': components['schemas']['MessageData'];
      /** Receipt:Read */
      'receipt:read': null;
      'rsvp:set': components['schemas']['MeetingData'];
      'call:invite': components['schemas']['CallData'];
      'call:answer': components['schemas']['CallData'];
      'call:decline': components['schemas']['CallData'];
      'call:end': components['schemas']['CallData'];
      'call:heartbeat': components['schemas']['CallData'];
      /** Call:Signal */
      'call:signal': null;
    };
    /** CreatorUpdate */
    CreatorUpdate: {
      /**
       * Profileid
       * Format: uuid
       */
      profileId: string;
    };
    /** CurrentCallData */
    CurrentCallData: {
      call: components['schemas']['CallData'] | null;
    };
    /**
     * DeviceCredential
     * @description The device key from `localStorage`. The cookie takes precedence over it.
     */
    DeviceCredential: {
      /** Devicekey */
      deviceKey?: string | null;
    };
    /** ErrorBody */
    ErrorBody: {
      code: components['schemas']['ErrorCode'];
      /** Message */
      message: string;
      /** Params */
      params: {
        [key: string]: string | number;
      };
    };
    /**
     * ErrorCode
     * @description The cause of a failure. Clients show their localized text for the code.
     * @enum {string}
     */
    ErrorCode:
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
    /** GroupChanges */
    GroupChanges: {
      /** Revision */
      revision: number;
      /** Messages */
      messages: components['schemas']['MessageData'][];
      /** Profiles */
      profiles: components['schemas']['ProfileData'][];
      group: components['schemas']['GroupData'];
      meeting: components['schemas']['MeetingData'] | null;
      /** Readcounts */
      readCounts: components['schemas']['ReadCount'][];
      /** Hasmore */
      hasMore: boolean;
    };
    /** GroupCreate */
    GroupCreate: {
      /** Name */
      name: string;
      /** Description */
      description?: string | null;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
    };
    /** GroupData */
    GroupData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Description */
      description: string | null;
      /** Revision */
      revision: number;
      /** Membercount */
      memberCount: number;
      /** Isreadonly */
      isReadOnly: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      currentProfile: components['schemas']['OwnProfileData'];
      lastMessage: components['schemas']['MessageData'] | null;
      lastMessageSender: components['schemas']['ProfileData'] | null;
      /**
       * Unreadcount
       * @description Counted up to 100.
       */
      unreadCount: number;
      meeting: components['schemas']['MeetingData'] | null;
    };
    /**
     * GroupInfo
     * @description The fields of a group that are the same for every member.
     */
    GroupInfo: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Description */
      description: string | null;
      /** Revision */
      revision: number;
      /** Membercount */
      memberCount: number;
      /** Isreadonly */
      isReadOnly: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** GroupList */
    GroupList: {
      /** Items */
      items: components['schemas']['GroupData'][];
      /** Hasmore */
      hasMore: boolean;
      /**
       * Servertime
       * Format: date-time
       * @description Clients derive their clock offset from it.
       */
      serverTime: string;
      /**
       * Blocks
       * @description The items of `GET /blocks`.
       */
      blocks: components['schemas']['BlockData'][];
    };
    /** GroupMuteUpdate */
    GroupMuteUpdate: {
      /** Ismuted */
      isMuted: boolean;
    };
    /** GroupPage */
    GroupPage: {
      /** Items */
      items: components['schemas']['GroupData'][];
      /** Hasmore */
      hasMore: boolean;
      /**
       * Servertime
       * Format: date-time
       * @description Clients derive their clock offset from it.
       */
      serverTime: string;
    };
    /** GroupUpdate */
    GroupUpdate: {
      /** Name */
      name: string;
      /** Description */
      description?: string | null;
    };
    /** GuestDeviceData */
    GuestDeviceData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Browsername */
      browserName: string | null;
      /** Systemname */
      systemName: string | null;
      /**
       * Linkedat
       * Format: date-time
       */
      linkedAt: string;
      /**
       * Lastusedat
       * Format: date-time
       */
      lastUsedAt: string;
      /** Iscurrent */
      isCurrent: boolean;
    };
    /** GuestDevicePage */
    GuestDevicePage: {
      /** Items */
      items: components['schemas']['GuestDeviceData'][];
      /** Hasmore */
      hasMore: boolean;
    };
    /** GuestJoin */
    GuestJoin: {
      /** Invitetoken */
      inviteToken: string;
      /** Displayname */
      displayName: string;
      /** Devicekey */
      deviceKey: string;
    };
    /** GuestMembershipLookup */
    GuestMembershipLookup: {
      /** Devicekey */
      deviceKey?: string | null;
      /** Invitetoken */
      inviteToken: string;
    };
    /** GuestSession */
    GuestSession: {
      /** Token */
      token: string;
      profile: components['schemas']['OwnProfileData'];
    };
    /** GuestSessionCreate */
    GuestSessionCreate: {
      /** Devicekey */
      deviceKey?: string | null;
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
    };
    /** HealthData */
    HealthData: {
      /**
       * Status
       * @enum {string}
       */
      status: 'ok' | 'degraded';
    };
    /**
     * HistoryPage
     * @description `hasMore` refers to the direction of the request.
     */
    HistoryPage: {
      /** Items */
      items: components['schemas']['MessageData'][];
      /** Hasmore */
      hasMore: boolean;
      /** Hasolder */
      hasOlder: boolean;
      /** Hasnewer */
      hasNewer: boolean;
    };
    /** IceCandidate */
    IceCandidate: {
      /** Candidate */
      candidate: string;
      /**
       * Sdpmid
       * @default null
       */
      sdpMid?: string | null;
      /**
       * Sdpmlineindex
       * @default null
       */
      sdpMLineIndex?: number | null;
    };
    /** IceConfigurationData */
    IceConfigurationData: {
      /** Iceservers */
      iceServers: components['schemas']['IceServerData'][];
    };
    /** IceServerData */
    IceServerData: {
      /** Urls */
      urls: string[];
      /** Username */
      username: string | null;
      /** Credential */
      credential: string | null;
    };
    /** InviteChange */
    InviteChange: {
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      invite: components['schemas']['InviteData'];
    };
    /** InviteData */
    InviteData: {
      /** Token */
      token: string;
      /** Url */
      url: string;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
      /** Isexpired */
      isExpired: boolean;
    };
    /**
     * InviteMembership
     * @description The caller's relation to the group of an invite, even a revoked or expired one.
     */
    InviteMembership: {
      /**
       * Groupid
       * @description Set when the caller is already in the group.
       */
      groupId: string | null;
      /** Displayname */
      displayName: string | null;
      /** Isbanned */
      isBanned: boolean;
    };
    /** InvitePreview */
    InvitePreview: {
      /** Groupname */
      groupName: string;
      /** Description */
      description: string | null;
      /** Membercount */
      memberCount: number;
      /** Isfull */
      isFull: boolean;
    };
    /**
     * Language
     * @enum {string}
     */
    Language: 'ja' | 'en' | 'zh-Hans' | 'zh-Hant' | 'ko' | 'es';
    /**
     * MediaItemData
     * @description An attachment with the `sequence`, sender and creation time of its message.
     */
    MediaItemData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['AttachmentKind'];
      status: components['schemas']['AttachmentStatus'];
      /** Storagepath */
      storagePath: string;
      /** Url */
      url: string;
      /** Thumbnailurl */
      thumbnailUrl: string;
      /** Width */
      width: number;
      /** Height */
      height: number;
      /** Durationsec */
      durationSec: number | null;
      /** Bytes */
      bytes: number;
      /**
       * Messageid
       * Format: uuid
       */
      messageId: string;
      /** Sequence */
      sequence: number;
      /**
       * Senderprofileid
       * Format: uuid
       */
      senderProfileId: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** MediaPage */
    MediaPage: {
      /** Items */
      items: components['schemas']['MediaItemData'][];
      /** Hasmore */
      hasMore: boolean;
    };
    /** MeetingChange */
    MeetingChange: {
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /** Revision */
      revision: number;
      meeting: components['schemas']['MeetingData'] | null;
    };
    /** MeetingData */
    MeetingData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /** Revision */
      revision: number;
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /** Endsat */
      endsAt: string | null;
      /** Timezone */
      timeZone: string;
      /** Place */
      place: string | null;
      /** Note */
      note: string | null;
      /** Rsvps */
      rsvps: components['schemas']['RsvpData'][];
    };
    /** MeetingUpdate */
    MeetingUpdate: {
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /** Endsat */
      endsAt?: string | null;
      /** Timezone */
      timeZone: string;
      /** Place */
      place?: string | null;
      /** Note */
      note?: string | null;
    };
    /** MembershipEnd */
    MembershipEnd: {
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      reason: components['schemas']['MembershipEndReason'];
    };
    /**
     * MembershipEndReason
     * @enum {string}
     */
    MembershipEndReason: 'left' | 'removed' | 'banned' | 'group_deleted';
    /** MessageData */
    MessageData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /** Sequence */
      sequence: number;
      /** Revision */
      revision: number;
      /**
       * Senderprofileid
       * Format: uuid
       */
      senderProfileId: string;
      /** Body */
      body: string;
      replyTo: components['schemas']['QuoteData'] | null;
      /** Attachments */
      attachments: components['schemas']['AttachmentData'][];
      /** Reactions */
      reactions: components['schemas']['ReactionData'][];
      /** Readcount */
      readCount: number;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Editedat */
      editedAt: string | null;
      /** Deletedat */
      deletedAt: string | null;
    };
    /** MessageDelete */
    MessageDelete: {
      /**
       * Messageid
       * Format: uuid
       */
      messageId: string;
    };
    /** MessageEdit */
    MessageEdit: {
      /**
       * Messageid
       * Format: uuid
       */
      messageId: string;
      /** Body */
      body: string;
    };
    /** MessagePage */
    MessagePage: {
      /** Items */
      items: components['schemas']['MessageData'][];
      /** Hasmore */
      hasMore: boolean;
    };
    /** MessageSend */
    MessageSend: {
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /**
       * Body
       * @default
       */
      body?: string;
      /**
       * Replytoid
       * @default null
       */
      replyToId?: string | null;
      /**
       * Attachmentids
       * @default []
       */
      attachmentIds?: string[];
    };
    /** OwnProfileData */
    OwnProfileData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /** Displayname */
      displayName: string | null;
      /** Avatarurl */
      avatarUrl: string | null;
      role: components['schemas']['Role'];
      status: components['schemas']['ProfileStatus'];
      /**
       * Ismember
       * @description The profile is active and complete.
       */
      isMember: boolean;
      /** Isguest */
      isGuest: boolean;
      /** Isdeleted */
      isDeleted: boolean;
      /** Revision */
      revision: number;
      /**
       * Joinedat
       * Format: date-time
       */
      joinedAt: string;
      /** Lastreadsequence */
      lastReadSequence: number;
      /** Ismuted */
      isMuted: boolean;
    };
    /** ProfileData */
    ProfileData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /** Displayname */
      displayName: string | null;
      /** Avatarurl */
      avatarUrl: string | null;
      role: components['schemas']['Role'];
      status: components['schemas']['ProfileStatus'];
      /**
       * Ismember
       * @description The profile is active and complete.
       */
      isMember: boolean;
      /** Isguest */
      isGuest: boolean;
      /** Isdeleted */
      isDeleted: boolean;
      /** Revision */
      revision: number;
      /**
       * Joinedat
       * Format: date-time
       */
      joinedAt: string;
    };
    /** ProfilePage */
    ProfilePage: {
      /** Items */
      items: components['schemas']['ProfileData'][];
      /** Hasmore */
      hasMore: boolean;
    };
    /**
     * ProfileStatus
     * @enum {string}
     */
    ProfileStatus: 'active' | 'left' | 'removed' | 'banned';
    /** ProfileUpdate */
    ProfileUpdate: {
      /** Displayname */
      displayName: string;
    };
    /** PushTokenUpdate */
    PushTokenUpdate: {
      /** Pushtoken */
      pushToken: string;
    };
    /**
     * QuoteData
     * @description The message that a reply quotes.
     */
    QuoteData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Sequence */
      sequence: number;
      /** Revision */
      revision: number;
      /**
       * Senderprofileid
       * Format: uuid
       */
      senderProfileId: string;
      /** Body */
      body: string;
      /** Attachmentkinds */
      attachmentKinds: components['schemas']['AttachmentKind'][];
      /** Deletedat */
      deletedAt: string | null;
    };
    /** ReactionData */
    ReactionData: {
      /** Emoji */
      emoji: string;
      /** Profileids */
      profileIds: string[];
    };
    /** ReactionToggle */
    ReactionToggle: {
      /**
       * Messageid
       * Format: uuid
       */
      messageId: string;
      /** Emoji */
      emoji: string;
      /** Isactive */
      isActive: boolean;
    };
    /** ReadCount */
    ReadCount: {
      /**
       * Messageid
       * Format: uuid
       */
      messageId: string;
      /** Readcount */
      readCount: number;
    };
    /** ReadCounts */
    ReadCounts: {
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /** Counts */
      counts: components['schemas']['ReadCount'][];
    };
    /** ReadCursorData */
    ReadCursorData: {
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /** Sequence */
      sequence: number;
    };
    /** ReadCursorUpdate */
    ReadCursorUpdate: {
      /** Sequence */
      sequence: number;
    };
    /** ReceiptBatch */
    ReceiptBatch: {
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /** Messageids */
      messageIds: string[];
    };
    /** ReceiptData */
    ReceiptData: {
      /**
       * Profileid
       * Format: uuid
       */
      profileId: string;
      /**
       * Readat
       * Format: date-time
       */
      readAt: string;
    };
    /** ReceiptPage */
    ReceiptPage: {
      /** Items */
      items: components['schemas']['ReceiptData'][];
      /** Hasmore */
      hasMore: boolean;
    };
    /** ReportActionCreate */
    ReportActionCreate: {
      kind: components['schemas']['ReportActionKind'];
    };
    /** ReportActionData */
    ReportActionData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['ReportActionKind'];
      /**
       * Operatoremail
       * @description Null after the operator's account is deleted.
       */
      operatorEmail: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * ReportActionKind
     * @enum {string}
     */
    ReportActionKind:
      'mark_reviewed' | 'mark_actioned' | 'reopen' | 'delete_message' | 'suspend' | 'restore';
    /** ReportCountsData */
    ReportCountsData: {
      /** Open */
      open: number;
      /** Reviewed */
      reviewed: number;
      /** Actioned */
      actioned: number;
    };
    /** ReportCreate */
    ReportCreate: {
      /**
       * Targetprofileid
       * Format: uuid
       */
      targetProfileId: string;
      /** Messageid */
      messageId?: string | null;
      reason: components['schemas']['ReportReason'];
      /** Detail */
      detail?: string | null;
    };
    /** ReportData */
    ReportData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Reporterprofileid
       * Format: uuid
       */
      reporterProfileId: string;
      /**
       * Targetprofileid
       * Format: uuid
       */
      targetProfileId: string;
      /** Messageid */
      messageId: string | null;
      reason: components['schemas']['ReportReason'];
      /** Detail */
      detail: string | null;
      status: components['schemas']['ReportStatus'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * ReportDetailData
     * @description A report with the current state of what it refers to.
     */
    ReportDetailData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Reporterprofileid
       * Format: uuid
       */
      reporterProfileId: string;
      /**
       * Targetprofileid
       * Format: uuid
       */
      targetProfileId: string;
      /** Messageid */
      messageId: string | null;
      reason: components['schemas']['ReportReason'];
      /** Detail */
      detail: string | null;
      status: components['schemas']['ReportStatus'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /** Groupname */
      groupName: string;
      /** Reportername */
      reporterName: string | null;
      /** Targetname */
      targetName: string | null;
      /** Istargetguest */
      isTargetGuest: boolean;
      /** Messagebody */
      messageBody: string | null;
      /** Messagecreatedat */
      messageCreatedAt: string | null;
      /** Attachmentids */
      attachmentIds: string[];
      /** @description Null after the group is deleted. */
      group: components['schemas']['ReportedGroupData'] | null;
      /** @description Null after the group is deleted. */
      targetProfile: components['schemas']['ProfileData'] | null;
      /** Istargetsuspended */
      isTargetSuspended: boolean;
      /**
       * Ismessageedited
       * @description The text now differs from `messageBody`.
       */
      isMessageEdited: boolean;
      /** Ismessagedeleted */
      isMessageDeleted: boolean;
      /**
       * Attachments
       * @description Those of `attachmentIds` that remain.
       */
      attachments: components['schemas']['AttachmentData'][];
      /**
       * Earlierreports
       * @description The latest earlier reports on the same person, in any group.
       */
      earlierReports: components['schemas']['ReportSummaryData'][];
      /** Earlierreportcount */
      earlierReportCount: number;
      /**
       * Actions
       * @description Oldest first.
       */
      actions: components['schemas']['ReportActionData'][];
    };
    /** ReportPage */
    ReportPage: {
      /** Items */
      items: components['schemas']['ReportSummaryData'][];
      /** Hasmore */
      hasMore: boolean;
      /** @description The reports of each status, for all reasons. */
      counts: components['schemas']['ReportCountsData'];
      /**
       * Matchcount
       * @description The reports that match `status` and `reason`.
       */
      matchCount: number;
    };
    /**
     * ReportReason
     * @enum {string}
     */
    ReportReason: 'spam' | 'harassment' | 'sexual' | 'violence' | 'other';
    /**
     * ReportStatus
     * @enum {string}
     */
    ReportStatus: 'open' | 'reviewed' | 'actioned';
    /**
     * ReportSummaryData
     * @description A report with the names and the message as they were when it was filed.
     */
    ReportSummaryData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Reporterprofileid
       * Format: uuid
       */
      reporterProfileId: string;
      /**
       * Targetprofileid
       * Format: uuid
       */
      targetProfileId: string;
      /** Messageid */
      messageId: string | null;
      reason: components['schemas']['ReportReason'];
      /** Detail */
      detail: string | null;
      status: components['schemas']['ReportStatus'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      /** Groupname */
      groupName: string;
      /** Reportername */
      reporterName: string | null;
      /** Targetname */
      targetName: string | null;
      /** Istargetguest */
      isTargetGuest: boolean;
      /** Messagebody */
      messageBody: string | null;
      /** Messagecreatedat */
      messageCreatedAt: string | null;
      /** Attachmentids */
      attachmentIds: string[];
    };
    /** ReportedGroupData */
    ReportedGroupData: {
      /** Membercount */
      memberCount: number;
      /** Creatorname */
      creatorName: string | null;
    };
    /**
     * Role
     * @enum {string}
     */
    Role: 'creator' | 'member';
    /**
     * RsvpAnswer
     * @enum {string}
     */
    RsvpAnswer: 'going' | 'maybe' | 'no';
    /** RsvpData */
    RsvpData: {
      /**
       * Profileid
       * Format: uuid
       */
      profileId: string;
      answer: components['schemas']['RsvpAnswer'];
    };
    /** RsvpUpdate */
    RsvpUpdate: {
      /**
       * Meetingid
       * Format: uuid
       */
      meetingId: string;
      answer: components['schemas']['RsvpAnswer'];
    };
    /** ServerEventPayloads */
    ServerEventPayloads: {
      'session:end': components['schemas']['SessionEnd'];
      'group:update': components['schemas']['GroupInfo'];
      'profile:update': components['schemas']['ProfileData'];
      'membership:end': components['schemas']['MembershipEnd'];
      'invite:update': components['schemas']['InviteChange'];
      'transfer:accept': components['schemas']['TransferAcceptance'];
      'message:new': components['schemas']['MessageData'];
      'message:edit': components['schemas']['MessageData'];
      'message:delete': components['schemas']['MessageData'];
      'reaction:toggle': components['schemas']['MessageData'];
      'receipt:read': components['schemas']['ReadCounts'];
      'read-cursor:update': components['schemas']['ReadCursorData'];
      'meeting:update': components['schemas']['MeetingChange'];
      'rsvp:set': components['schemas']['MeetingData'];
      'block:update': components['schemas']['BlockUpdate'];
      'call:invite': components['schemas']['CallData'];
      'call:answer': components['schemas']['CallData'];
      'call:decline': components['schemas']['CallData'];
      'call:end': components['schemas']['CallData'];
      'call:signal': components['schemas']['CallSignal'];
      'call:heartbeat': components['schemas']['CallReference'];
    };
    /** SessionCreate */
    SessionCreate: {
      /** Code */
      code: string;
      /** Codeverifier */
      codeVerifier: string;
    };
    /** SessionData */
    SessionData: {
      /** Token */
      token: string;
      user: components['schemas']['UserData'];
    };
    /** SessionDescription */
    SessionDescription: {
      /**
       * Type
       * @enum {string}
       */
      type: 'offer' | 'answer';
      /** Sdp */
      sdp: string;
    };
    /**
     * SessionEnd
     * @description The session of the receiving socket was revoked.
     */
    SessionEnd: Record<string, never>;
    /** SignInCodeCreate */
    SignInCodeCreate: {
      /** Email */
      email: string;
      /**
       * Codechallenge
       * @description PKCE challenge, method S256.
       */
      codeChallenge: string;
      /** Redirecturi */
      redirectUri: string;
      language: components['schemas']['Language'];
    };
    /** SignInCodeVerification */
    SignInCodeVerification: {
      /** Email */
      email: string;
      /** Code */
      code: string;
      /**
       * Codechallenge
       * @description PKCE challenge, method S256.
       */
      codeChallenge: string;
      /** State */
      state: string;
    };
    /** TransferAcceptance */
    TransferAcceptance: {
      /**
       * Transferid
       * Format: uuid
       */
      transferId: string;
      /**
       * Groupid
       * Format: uuid
       */
      groupId: string;
      target: components['schemas']['TransferTarget'];
    };
    /** TransferData */
    TransferData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Token */
      token: string;
      /** Url */
      url: string;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
    };
    /** TransferPreview */
    TransferPreview: {
      /** Groupname */
      groupName: string;
      /** Displayname */
      displayName: string;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
    };
    /** TransferResult */
    TransferResult: {
      profile: components['schemas']['OwnProfileData'];
      /**
       * Token
       * @description The guest token. Null for an app user.
       */
      token: string | null;
    };
    /**
     * TransferTarget
     * @enum {string}
     */
    TransferTarget: 'browser' | 'app';
    /** UserData */
    UserData: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Email */
      email: string;
      /** Uilanguage */
      uiLanguage: components['schemas']['Language'] | 'system';
      /** Notificationsenabled */
      notificationsEnabled: boolean;
      /** Isoperator */
      isOperator: boolean;
    };
    /**
     * UserUpdate
     * @description An omitted field keeps its value.
     */
    UserUpdate: {
      /** Uilanguage */
      uiLanguage?: components['schemas']['Language'] | 'system' | null;
      /** @description Used for mail and push while `uiLanguage` is `system`. */
      deviceLanguage?: components['schemas']['Language'] | null;
      /** Notificationsenabled */
      notificationsEnabled?: boolean | null;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
