"""The error contract shared by HTTP responses and Socket.IO acknowledgements."""

from enum import StrEnum
from http import HTTPStatus
from typing import Self

from engawa.schemas import Schema


class ErrorCode(StrEnum):
    """The cause of a failure. Clients show their localized text for the code."""

    status: HTTPStatus

    def __new__(cls, value: str, status: HTTPStatus) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status = status
        return member

    VALIDATION_FAILED = "validation_failed", HTTPStatus.UNPROCESSABLE_ENTITY
    PAYLOAD_TOO_LARGE = "payload_too_large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    NOT_FOUND = "not_found", HTTPStatus.NOT_FOUND
    RATE_LIMITED = "rate_limited", HTTPStatus.TOO_MANY_REQUESTS
    ORIGIN_NOT_ALLOWED = "origin_not_allowed", HTTPStatus.FORBIDDEN
    INTERNAL_ERROR = "internal_error", HTTPStatus.INTERNAL_SERVER_ERROR
    SERVICE_UNAVAILABLE = "service_unavailable", HTTPStatus.SERVICE_UNAVAILABLE

    AUTHENTICATION_REQUIRED = "authentication_required", HTTPStatus.UNAUTHORIZED
    ACCOUNT_SUSPENDED = "account_suspended", HTTPStatus.FORBIDDEN
    APP_USER_REQUIRED = "app_user_required", HTTPStatus.FORBIDDEN
    GUEST_REQUIRED = "guest_required", HTTPStatus.FORBIDDEN
    OPERATOR_REQUIRED = "operator_required", HTTPStatus.FORBIDDEN
    EMAIL_INVALID = "email_invalid", HTTPStatus.UNPROCESSABLE_ENTITY
    REDIRECT_URI_NOT_ALLOWED = "redirect_uri_not_allowed", HTTPStatus.BAD_REQUEST
    SIGN_IN_CODE_INVALID = "sign_in_code_invalid", HTTPStatus.BAD_REQUEST
    SIGN_IN_CODE_EXPIRED = "sign_in_code_expired", HTTPStatus.GONE
    SIGN_IN_ATTEMPTS_EXCEEDED = "sign_in_attempts_exceeded", HTTPStatus.TOO_MANY_REQUESTS
    SIGN_IN_LOCKED = "sign_in_locked", HTTPStatus.TOO_MANY_REQUESTS
    AUTHORIZATION_CODE_INVALID = "authorization_code_invalid", HTTPStatus.UNAUTHORIZED

    MEMBERSHIP_REQUIRED = "membership_required", HTTPStatus.FORBIDDEN
    PROFILE_INCOMPLETE = "profile_incomplete", HTTPStatus.FORBIDDEN
    PROFILE_NOT_FOUND = "profile_not_found", HTTPStatus.NOT_FOUND
    DISPLAY_NAME_TAKEN = "display_name_taken", HTTPStatus.CONFLICT
    MEMBER_BANNED = "member_banned", HTTPStatus.FORBIDDEN
    CREATOR_REQUIRED = "creator_required", HTTPStatus.FORBIDDEN
    CREATOR_TRANSFER_REQUIRED = "creator_transfer_required", HTTPStatus.CONFLICT
    CREATOR_CANDIDATE_INVALID = "creator_candidate_invalid", HTTPStatus.CONFLICT
    GROUP_FULL = "group_full", HTTPStatus.CONFLICT
    GROUP_LIMIT_REACHED = "group_limit_reached", HTTPStatus.CONFLICT
    GROUP_READ_ONLY = "group_read_only", HTTPStatus.FORBIDDEN

    INVITE_NOT_FOUND = "invite_not_found", HTTPStatus.NOT_FOUND
    INVITE_REVOKED = "invite_revoked", HTTPStatus.GONE
    INVITE_EXPIRED = "invite_expired", HTTPStatus.GONE
    TRANSFER_NOT_FOUND = "transfer_not_found", HTTPStatus.NOT_FOUND
    TRANSFER_EXPIRED = "transfer_expired", HTTPStatus.GONE
    TRANSFER_USED = "transfer_used", HTTPStatus.GONE
    ALREADY_MEMBER = "already_member", HTTPStatus.CONFLICT

    MESSAGE_EMPTY = "message_empty", HTTPStatus.UNPROCESSABLE_ENTITY
    MESSAGE_NOT_FOUND = "message_not_found", HTTPStatus.NOT_FOUND
    MESSAGE_DELETED = "message_deleted", HTTPStatus.GONE
    SENDER_REQUIRED = "sender_required", HTTPStatus.FORBIDDEN
    EDIT_WINDOW_EXPIRED = "edit_window_expired", HTTPStatus.FORBIDDEN
    REACTION_LIMIT_REACHED = "reaction_limit_reached", HTTPStatus.CONFLICT

    ATTACHMENT_INVALID = "attachment_invalid", HTTPStatus.UNPROCESSABLE_ENTITY
    MEDIA_EMPTY = "media_empty", HTTPStatus.UNPROCESSABLE_ENTITY
    MEDIA_UNSUPPORTED = "media_unsupported", HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    MEDIA_CORRUPT = "media_corrupt", HTTPStatus.UNPROCESSABLE_ENTITY
    PHOTO_TOO_LARGE = "photo_too_large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    PHOTO_RESOLUTION_TOO_HIGH = "photo_resolution_too_high", HTTPStatus.UNPROCESSABLE_ENTITY
    VIDEO_TOO_LARGE = "video_too_large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    VIDEO_TOO_LONG = "video_too_long", HTTPStatus.UNPROCESSABLE_ENTITY
    STORAGE_FULL = "storage_full", HTTPStatus.INSUFFICIENT_STORAGE

    MEETING_NOT_FOUND = "meeting_not_found", HTTPStatus.NOT_FOUND
    MEETING_END_NOT_AFTER_START = "meeting_end_not_after_start", HTTPStatus.UNPROCESSABLE_ENTITY
    MEETING_STARTED = "meeting_started", HTTPStatus.CONFLICT

    SELF_BAN = "self_ban", HTTPStatus.FORBIDDEN
    SELF_REMOVAL = "self_removal", HTTPStatus.FORBIDDEN
    SELF_BLOCK = "self_block", HTTPStatus.FORBIDDEN
    SELF_REPORT = "self_report", HTTPStatus.FORBIDDEN
    REPORT_DUPLICATE = "report_duplicate", HTTPStatus.CONFLICT

    CALL_NOT_FOUND = "call_not_found", HTTPStatus.NOT_FOUND
    CALL_ENDED = "call_ended", HTTPStatus.CONFLICT
    CALL_IN_PROGRESS = "call_in_progress", HTTPStatus.CONFLICT
    CALLEE_UNAVAILABLE = "callee_unavailable", HTTPStatus.FORBIDDEN


class ErrorBody(Schema):
    code: ErrorCode
    message: str
    params: dict[str, str | int]


class ApiError(Exception):
    """A refusal. `message` is technical English for logs; `params` keys are camelCase."""

    def __init__(
        self, code: ErrorCode, message: str, params: dict[str, str | int] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.body = ErrorBody(code=code, message=message, params=params or {})
