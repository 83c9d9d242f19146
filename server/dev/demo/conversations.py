"""Loads a club's messages. They are inserted directly, since a sent one has the current time."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.demo.content import DemoClub, DemoMessage
from dev.demo.pictures import open_picture
from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.groups.membership import lock_group
from engawa.media.attaching import attach_uploads
from engawa.media.uploads import create_attachment
from engawa.messages.models import Message, Reaction
from engawa.messages.service import delete_message
from engawa.moderation.reports import create_report
from engawa.moderation.schemas import ReportCreate
from engawa.profiles.models import Profile
from engawa.receipts.models import ReadReceipt
from engawa.receipts.service import advance_read_cursor

# The time from a message to its edit or its report.
RESPONSE_DELAY = timedelta(minutes=2)
MAX_READ_DELAY = timedelta(hours=2)


def build_receipts(message: Message, readers: list[Profile], now: datetime) -> list[ReadReceipt]:
    period = min(now - message.created_at, MAX_READ_DELAY)
    return [
        ReadReceipt(
            message_id=message.id,
            profile_id=reader.id,
            read_at=max(message.created_at, reader.joined_at) + period * (index + 1) / len(readers),
        )
        for index, reader in enumerate(readers)
        if reader.id != message.sender_profile_id
    ]


async def add_responses(
    db: DatabaseSession, entry: DemoMessage, message: Message, profiles: dict[str, Profile]
) -> None:
    db.add_all(
        Reaction(message_id=message.id, profile_id=profiles[name].id, emoji=emoji)
        for emoji, names in entry.reactions.items()
        for name in names
    )
    if entry.report:
        request = ReportCreate(
            target_profile_id=message.sender_profile_id,
            message_id=message.id,
            reason=entry.report.reason,
            detail=entry.report.detail,
        )
        report = await create_report(db, profiles[entry.report.reporter].principal_id, request)
        report.created_at = message.created_at + RESPONSE_DELAY
    if entry.deleted_by:
        await delete_message(db, profiles[entry.deleted_by].principal_id, message.id)


async def add_read_state(
    db: DatabaseSession,
    club: DemoClub,
    messages: list[Message],
    profiles: dict[str, Profile],
    now: datetime,
) -> None:
    cursors = {
        profiles[item.name]: messages[-1 - item.unread_count].sequence for item in club.members
    }
    for message in messages:
        readers = [profile for profile, cursor in cursors.items() if cursor >= message.sequence]
        db.add_all(build_receipts(message, readers, now))
    for profile, cursor in cursors.items():
        await advance_read_cursor(db, profile, cursor)


async def upload_photos(context: AppContext, sender: Profile, names: list[str]) -> list[UUID]:
    return [(await create_attachment(context, sender, open_picture(name))).id for name in names]


async def load_conversation(
    context: AppContext, club: DemoClub, profiles: dict[str, Profile], now: datetime
) -> None:
    # An upload takes the group's row lock in its own transaction.
    uploads = [
        await upload_photos(context, profiles[item.sender], item.photos) for item in club.messages
    ]
    messages: list[Message] = []
    message_id_by_key: dict[str, UUID] = {}
    async with context.open_database() as db:
        group = await lock_group(db, profiles[club.members[0].name].group_id)
        for entry, attachment_ids in zip(club.messages, uploads, strict=True):
            sent_at = entry.compute_send_time(now)
            revision = group.increment_revision()
            message = Message(
                group_id=group.id,
                sender_profile_id=profiles[entry.sender].id,
                client_id=uuid4(),
                sequence=revision,
                revision=revision,
                body=entry.body,
                reply_to_id=message_id_by_key[entry.reply_to] if entry.reply_to else None,
                created_at=sent_at,
                edited_at=sent_at + RESPONSE_DELAY if entry.is_edited else None,
            )
            db.add(message)
            await db.flush()
            await attach_uploads(db, message.sender_profile_id, message.id, attachment_ids)
            await add_responses(db, entry, message, profiles)
            messages.append(message)
            if entry.key:
                message_id_by_key[entry.key] = message.id
        await add_read_state(db, club, messages, profiles, now)
        await db.commit()
