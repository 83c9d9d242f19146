"""Builds each member's own view of their groups."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Result, bindparam, select

from engawa.database import DatabaseSession, is_in_array
from engawa.groups.membership import build_membership_error, find_profile
from engawa.groups.models import Group
from engawa.groups.schemas import GroupData, GroupInfo
from engawa.meetings.queries import load_meetings
from engawa.messages.models import Message
from engawa.messages.queries import LAST_MESSAGE_ID, SELECT_MESSAGES, UNREAD_COUNT, load_messages
from engawa.profiles.models import IS_ACTIVE, Profile
from engawa.profiles.schemas import OwnProfileData, ProfileData

SUMMARIES = (
    select(Group, Profile, LAST_MESSAGE_ID, UNREAD_COUNT)
    .join(Profile, Profile.group_id == Group.id)
    .where(IS_ACTIVE)
)
SUMMARIES_OF_PRINCIPAL = SUMMARIES.where(Profile.principal_id == bindparam("principal_id"))
SUMMARY_OF_GROUP = SUMMARIES_OF_PRINCIPAL.where(Group.id == bindparam("group_id"))
MESSAGES_BY_ID = SELECT_MESSAGES.where(is_in_array(Message.id, "ids"))
PROFILES_BY_ID = select(Profile).where(is_in_array(Profile.id, "ids"))


async def load_profiles(db: DatabaseSession, ids: Sequence[UUID]) -> dict[UUID, ProfileData]:
    profiles = await db.scalars(PROFILES_BY_ID, {"ids": ids})
    return {profile.id: ProfileData.from_row(profile) for profile in profiles}


def get_activity_time(group: GroupData) -> datetime:
    return group.last_message.created_at if group.last_message else group.current_profile.joined_at


async def build_groups(
    db: DatabaseSession, summaries: Result[tuple[Group, Profile, UUID, int]]
) -> list[GroupData]:
    """The most recently active group is first. An incomplete profile gets no message or meeting."""
    rows = summaries.tuples().all()
    message_id_by_group = {
        group.id: message_id for group, profile, message_id, _ in rows if profile.is_complete
    }
    messages = await load_messages(db, MESSAGES_BY_ID, {"ids": list(message_id_by_group.values())})
    message_by_group = {message.group_id: message for message in messages}
    senders = await load_profiles(db, [message.sender_profile_id for message in messages])
    meeting_by_group = await load_meetings(db, list(message_id_by_group))

    def build_group(group: Group, profile: Profile, unread_count: int) -> GroupData:
        message = message_by_group.get(group.id)
        return GroupData(
            **vars(GroupInfo.from_row(group)),
            current_profile=OwnProfileData.from_row(profile),
            last_message=message,
            last_message_sender=senders.get(message.sender_profile_id) if message else None,
            unread_count=unread_count if profile.is_complete else 0,
            meeting=meeting_by_group.get(group.id),
        )

    groups = [build_group(group, profile, count) for group, profile, _, count in rows]
    return sorted(groups, key=get_activity_time, reverse=True)


async def load_groups(db: DatabaseSession, *conditions: ColumnElement[bool]) -> list[GroupData]:
    """Load the groups of the active profiles that match `conditions`."""
    return await build_groups(db, await db.execute(SUMMARIES.where(*conditions)))


async def list_groups(db: DatabaseSession, principal_id: UUID) -> list[GroupData]:
    summaries = await db.execute(SUMMARIES_OF_PRINCIPAL, {"principal_id": principal_id})
    return await build_groups(db, summaries)


async def get_group(db: DatabaseSession, group_id: UUID, principal_id: UUID) -> GroupData:
    parameters = {"principal_id": principal_id, "group_id": group_id}
    groups = await build_groups(db, await db.execute(SUMMARY_OF_GROUP, parameters))
    if not groups:
        raise build_membership_error(group_id, await find_profile(db, group_id, principal_id))
    return groups[0]
