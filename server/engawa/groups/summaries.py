"""Builds each member's own view of their groups."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from engawa.database import DatabaseSession
from engawa.groups.membership import build_membership_error, find_profile
from engawa.groups.models import Group
from engawa.groups.schemas import GroupData, GroupInfo
from engawa.meetings.queries import load_meetings
from engawa.messages.models import Message
from engawa.messages.queries import LAST_MESSAGE_ID, UNREAD_COUNT, load_messages
from engawa.profiles.models import Profile, ProfileStatus
from engawa.profiles.schemas import OwnProfileData, ProfileData


async def load_profiles(db: DatabaseSession, ids: Sequence[UUID]) -> dict[UUID, ProfileData]:
    profiles = await db.scalars(select(Profile).where(Profile.id.in_(ids)))
    return {profile.id: ProfileData.model_validate(profile) for profile in profiles}


async def load_groups(db: DatabaseSession, *conditions: ColumnElement[bool]) -> list[GroupData]:
    """Load the groups of the active profiles that match `conditions`.

    An incomplete profile gets no message and no meeting.
    """
    statement = (
        select(Group, Profile, LAST_MESSAGE_ID, UNREAD_COUNT)
        .join(Profile, Profile.group_id == Group.id)
        .where(Profile.status == ProfileStatus.ACTIVE, *conditions)
    )
    rows = (await db.execute(statement)).tuples().all()
    message_id_by_group = {
        group.id: message_id for group, profile, message_id, _ in rows if profile.is_complete
    }
    messages = await load_messages(
        db, select(Message).where(Message.id.in_(message_id_by_group.values()))
    )
    message_by_group = {message.group_id: message for message in messages}
    senders = await load_profiles(db, [message.sender_profile_id for message in messages])
    meeting_by_group = await load_meetings(db, list(message_id_by_group))

    def build_group(group: Group, profile: Profile, unread_count: int) -> GroupData:
        message = message_by_group.get(group.id)
        return GroupData(
            **dict(GroupInfo.model_validate(group)),
            current_profile=OwnProfileData.model_validate(profile),
            last_message=message,
            last_message_sender=senders.get(message.sender_profile_id) if message else None,
            unread_count=unread_count if profile.is_complete else 0,
            meeting=meeting_by_group.get(group.id),
        )

    return [build_group(group, profile, count) for group, profile, _, count in rows]


async def list_groups(db: DatabaseSession, principal_id: UUID) -> list[GroupData]:
    """List the principal's groups, most recently active first."""
    groups = await load_groups(db, Profile.principal_id == principal_id)
    return sorted(
        groups,
        key=lambda group: (
            group.last_message.created_at if group.last_message else group.current_profile.joined_at
        ),
        reverse=True,
    )


async def get_group(db: DatabaseSession, group_id: UUID, principal_id: UUID) -> GroupData:
    groups = await load_groups(db, Profile.principal_id == principal_id, Group.id == group_id)
    if not groups:
        raise build_membership_error(group_id, await find_profile(db, group_id, principal_id))
    return groups[0]
