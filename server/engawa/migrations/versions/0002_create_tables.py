"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "authorization_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_authorization_codes")),
    )
    op.create_table(
        "device_key_aliases",
        sa.Column("alias_hash", sa.LargeBinary(), nullable=False),
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("alias_hash", name=op.f("pk_device_key_aliases")),
    )
    op.create_table(
        "file_deletions",
        sa.Column("storage_path", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("storage_path", name=op.f("pk_file_deletions")),
    )
    op.create_index(op.f("ix_file_deletions_due_at"), "file_deletions", ["due_at"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "sexual",
                "violence",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "reviewed", "actioned", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("group_name", sa.Text(), nullable=False),
        sa.Column("reporter_profile_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_principal_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_name", sa.Text(), nullable=True),
        sa.Column("target_profile_id", sa.Uuid(), nullable=False),
        sa.Column("target_principal_id", sa.Uuid(), nullable=False),
        sa.Column("target_name", sa.Text(), nullable=True),
        sa.Column("is_target_guest", sa.Boolean(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("message_body", sa.Text(), nullable=True),
        sa.Column("message_created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attachment_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_profile_id",
            "message_id",
            name=op.f("uq_reports_reporter_profile_id_message_id"),
        ),
    )
    op.create_index(
        op.f("ix_reports_reporter_principal_id"), "reports", ["reporter_principal_id"], unique=False
    )
    op.create_index(
        op.f("ix_reports_status_created_at_id"),
        "reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_target_principal_id"), "reports", ["target_principal_id"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_hash"), "sign_in_codes", ["email_hash"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "ui_language",
            sa.Enum(
                "ja",
                "en",
                "zh-Hans",
                "zh-Hant",
                "ko",
                "es",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "device_language",
            sa.Enum(
                "ja",
                "en",
                "zh-Hans",
                "zh-Hant",
                "ko",
                "es",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("is_superuser", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("creator_user_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("membership_revision", sa.BigInteger(), nullable=False),
        sa.Column("member_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["creator_user_id"], ["users.id"], name=op.f("fk_groups_creator_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_table(
        "report_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("operator_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "mark_reviewed",
                "mark_actioned",
                "reopen",
                "delete_message",
                "suspend",
                "restore",
                name="reportactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_user_id"], ["users.id"], name=op.f("fk_report_actions_operator_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_report_actions_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_actions")),
    )
    op.create_index(
        op.f("ix_report_actions_report_id"), "report_actions", ["report_id"], unique=False
    )
    op.create_table(
        "guests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_guests_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guests")),
    )
    op.create_index(op.f("ix_guests_group_id"), "guests", ["group_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_invites_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("token", name=op.f("uq_invites_token")),
    )
    op.create_index(op.f("ix_invites_group_id"), "invites", ["group_id"], unique=False)
    op.create_index(
        "ix_invites_unrevoked",
        "invites",
        ["group_id"],
        unique=True,
        postgresql_where=sa.text("revoked_at IS NULL"),
    )
    op.create_table(
        "meetings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("place", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("edit_count", sa.BigInteger(), nullable=False),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_meetings_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meetings")),
        sa.UniqueConstraint("group_id", name=op.f("uq_meetings_group_id")),
    )
    op.create_index(
        op.f("ix_meetings_reminder_due_at"), "meetings", ["reminder_due_at"], unique=False
    )
    op.create_table(
        "guest_devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("guest_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("browser_name", sa.Text(), nullable=True),
        sa.Column("system_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["guest_id"], ["guests.id"], name=op.f("fk_guest_devices_guest_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_devices")),
        sa.UniqueConstraint(
            "key_hash", "group_id", name=op.f("uq_guest_devices_key_hash_group_id")
        ),
    )
    op.create_index(op.f("ix_guest_devices_guest_id"), "guest_devices", ["guest_id"], unique=False)
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("guest_id", sa.Uuid(), nullable=True),
        sa.Column("is_superseded", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "principal_id",
            sa.Uuid(),
            sa.Computed(
                "CASE WHEN is_superseded THEN id ELSE COALESCE(user_id, guest_id) END",
            ),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("name_key", sa.Text(), nullable=True),
        sa.Column("avatar_path", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("creator", "member", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "left",
                "removed",
                "banned",
                name="profilestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("last_read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_profiles_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["guest_id"], ["guests.id"], name=op.f("fk_profiles_guest_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_profiles_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("guest_id", name=op.f("uq_profiles_guest_id")),
        sa.UniqueConstraint(
            "principal_id", "group_id", name=op.f("uq_profiles_principal_id_group_id")
        ),
    )
    op.create_index(
        op.f("ix_profiles_group_id_name_key"),
        "profiles",
        ["group_id", "name_key"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_profiles_group_id_revision"), "profiles", ["group_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_profiles_user_id"), "profiles", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_profile_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_profile_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_profile_id"],
            ["profiles.id"],
            name=op.f("fk_blocks_blocked_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocker_profile_id"],
            ["profiles.id"],
            name=op.f("fk_blocks_blocker_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("blocker_profile_id", "blocked_profile_id", name=op.f("pk_blocks")),
    )
    op.create_index(
        op.f("ix_blocks_blocked_profile_id"), "blocks", ["blocked_profile_id"], unique=False
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("caller_user_id", sa.Uuid(), nullable=False),
        sa.Column("callee_user_id", sa.Uuid(), nullable=False),
        sa.Column("caller_profile_id", sa.Uuid(), nullable=False),
        sa.Column("callee_profile_id", sa.Uuid(), nullable=False),
        sa.Column("caller_session_id", sa.Uuid(), nullable=False),
        sa.Column("callee_session_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "connected",
                "declined",
                "missed",
                "ended",
                "failed",
                name="callstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_busy", sa.Boolean(), nullable=False),
        sa.Column("is_blocked", sa.Boolean(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("caller_heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("callee_heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_probe_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["callee_profile_id"],
            ["profiles.id"],
            name=op.f("fk_calls_callee_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["callee_user_id"], ["users.id"], name=op.f("fk_calls_callee_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["caller_profile_id"],
            ["profiles.id"],
            name=op.f("fk_calls_caller_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["caller_user_id"], ["users.id"], name=op.f("fk_calls_caller_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_calls_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(
        op.f("ix_calls_callee_profile_id"), "calls", ["callee_profile_id"], unique=False
    )
    op.create_index(
        op.f("ix_calls_caller_profile_id"), "calls", ["caller_profile_id"], unique=False
    )
    op.create_index(
        op.f("ix_calls_expires_at"),
        "calls",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(op.f("ix_calls_group_id"), "calls", ["group_id"], unique=False)
    op.create_table(
        "converted_devices",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_converted_devices_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("key_hash", "profile_id", name=op.f("pk_converted_devices")),
    )
    op.create_index(
        op.f("ix_converted_devices_profile_id"), "converted_devices", ["profile_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("sender_profile_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "deleted_by",
            sa.Enum(
                "sender", "creator", "operator", name="deletedby", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_messages_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_profile_id"],
            ["profiles.id"],
            name=op.f("fk_messages_sender_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("group_id", "sequence", name=op.f("uq_messages_group_id_sequence")),
        sa.UniqueConstraint(
            "sender_profile_id", "client_id", name=op.f("uq_messages_sender_profile_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_messages_group_id_revision"), "messages", ["group_id", "revision"], unique=False
    )
    op.create_index(
        "ix_messages_search_keys",
        "messages",
        [sa.literal_column("build_search_keys(group_id, search_text)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_messages_sender_profile_id_created_at"),
        "messages",
        ["sender_profile_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "rsvps",
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column(
            "answer",
            sa.Enum("going", "maybe", "no", name="rsvpanswer", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["meeting_id"], ["meetings.id"], name=op.f("fk_rsvps_meeting_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_rsvps_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("meeting_id", "profile_id", name=op.f("pk_rsvps")),
    )
    op.create_index(op.f("ix_rsvps_profile_id"), "rsvps", ["profile_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("guest_id", sa.Uuid(), nullable=True),
        sa.Column("guest_device_id", sa.Uuid(), nullable=True),
        sa.Column(
            "principal_id",
            sa.Uuid(),
            sa.Computed(
                "COALESCE(user_id, guest_id)",
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["guest_device_id"],
            ["guest_devices.id"],
            name=op.f("fk_sessions_guest_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["guest_id"], ["guests.id"], name=op.f("fk_sessions_guest_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint("guest_device_id", name=op.f("uq_sessions_guest_device_id")),
    )
    op.create_index(op.f("ix_sessions_guest_id"), "sessions", ["guest_id"], unique=False)
    op.create_index(op.f("ix_sessions_principal_id"), "sessions", ["principal_id"], unique=False)
    op.create_table(
        "transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_transfers_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfers")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_transfers_token_hash")),
    )
    op.create_index(op.f("ix_transfers_profile_id"), "transfers", ["profile_id"], unique=False)
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_profile_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", name="attachmentkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "ready",
                "converting",
                "unavailable",
                name="attachmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("storage_path", sa.Text(), nullable=False),
        sa.Column("thumbnail_path", sa.Text(), nullable=False),
        sa.Column("width", sa.BigInteger(), nullable=False),
        sa.Column("height", sa.BigInteger(), nullable=False),
        sa.Column("duration_sec", sa.BigInteger(), nullable=True),
        sa.Column("bytes", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("conversion_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("conversion_attempt_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_attachments_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uploader_profile_id"],
            ["profiles.id"],
            name=op.f("fk_attachments_uploader_profile_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_created_at"),
        "attachments",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'converting'"),
    )
    op.create_index(op.f("ix_attachments_message_id"), "attachments", ["message_id"], unique=False)
    op.create_index(
        op.f("ix_attachments_storage_path"), "attachments", ["storage_path"], unique=False
    )
    op.create_index(
        op.f("ix_attachments_thumbnail_path"), "attachments", ["thumbnail_path"], unique=False
    )
    op.create_index(
        op.f("ix_attachments_uploader_profile_id"),
        "attachments",
        ["uploader_profile_id"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_table(
        "reactions",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("emoji", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_reactions_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_reactions_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("message_id", "profile_id", "emoji", name=op.f("pk_reactions")),
    )
    op.create_index(op.f("ix_reactions_profile_id"), "reactions", ["profile_id"], unique=False)
    op.create_table(
        "read_receipts",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_read_receipts_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("message_id", "profile_id", name=op.f("pk_read_receipts")),
    )


def downgrade() -> None:
    op.drop_table("read_receipts")
    op.drop_index(op.f("ix_reactions_profile_id"), table_name="reactions")
    op.drop_table("reactions")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_attachments_uploader_profile_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_thumbnail_path"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_storage_path"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_message_id"), table_name="attachments")
    op.drop_index(
        op.f("ix_attachments_created_at"),
        table_name="attachments",
        postgresql_where=sa.text("status = 'converting'"),
    )
    op.drop_table("attachments")
    op.drop_index(op.f("ix_transfers_profile_id"), table_name="transfers")
    op.drop_table("transfers")
    op.drop_index(op.f("ix_sessions_principal_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_guest_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_rsvps_profile_id"), table_name="rsvps")
    op.drop_table("rsvps")
    op.drop_index(op.f("ix_messages_sender_profile_id_created_at"), table_name="messages")
    op.drop_index(
        "ix_messages_search_keys",
        table_name="messages",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_messages_group_id_revision"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_converted_devices_profile_id"), table_name="converted_devices")
    op.drop_table("converted_devices")
    op.drop_index(op.f("ix_calls_group_id"), table_name="calls")
    op.drop_index(
        op.f("ix_calls_expires_at"),
        table_name="calls",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_index(op.f("ix_calls_caller_profile_id"), table_name="calls")
    op.drop_index(op.f("ix_calls_callee_profile_id"), table_name="calls")
    op.drop_table("calls")
    op.drop_index(op.f("ix_blocks_blocked_profile_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_profiles_user_id"), table_name="profiles")
    op.drop_index(op.f("ix_profiles_group_id_revision"), table_name="profiles")
    op.drop_index(
        op.f("ix_profiles_group_id_name_key"),
        table_name="profiles",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_table("profiles")
    op.drop_index(op.f("ix_guest_devices_guest_id"), table_name="guest_devices")
    op.drop_table("guest_devices")
    op.drop_index(op.f("ix_meetings_reminder_due_at"), table_name="meetings")
    op.drop_table("meetings")
    op.drop_index(
        "ix_invites_unrevoked", table_name="invites", postgresql_where=sa.text("revoked_at IS NULL")
    )
    op.drop_index(op.f("ix_invites_group_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_guests_group_id"), table_name="guests")
    op.drop_table("guests")
    op.drop_index(op.f("ix_report_actions_report_id"), table_name="report_actions")
    op.drop_table("report_actions")
    op.drop_table("groups")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_email_hash"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_reports_target_principal_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_status_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_principal_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_file_deletions_due_at"), table_name="file_deletions")
    op.drop_table("file_deletions")
    op.drop_table("device_key_aliases")
    op.drop_table("authorization_codes")
