"""Builds each member's own view of their groups."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, case, false, func

from engawa.database import DatabaseSession
from engawa.groups.membership import build_membership_error, find_profile
from engawa.groups.models import Group
from engawa.groups.schemas import GroupData, GroupList
from engawa.json_queries import (
    build_json_array,
    build_json_object,
    fetch_json_texts,
    select_fields,
    select_json_text,
)
from engawa.meetings.models import Meeting
from engawa.meetings.queries import SELECT_MEETINGS
from engawa.messages.models import Message
from engawa.messages.queries import LAST_MESSAGE_ID, SELECT_MESSAGES, UNREAD_COUNT
from engawa.moderation.blocks import BLOCKS_OF_PRINCIPAL
from engawa.profiles.models import Profile
from engawa.profiles.schemas import OwnProfileData, ProfileData

# An incomplete profile gets no message, unread count or meeting.
VISIBLE_MEETING = build_json_object(
    SELECT_MEETINGS.where(Meeting.group_id == Profile.group_id, Profile.is_complete).correlate(
        Profile
    )
)


def select_summaries() -> Select[Any]:
    sender = select_fields(ProfileData, Profile).where(Profile.id == Message.sender_profile_id)
    return (
        select_fields(
            GroupData,
            Group,
            current_profile=build_json_object(
                select_fields(OwnProfileData, Profile).correlate(Profile)
            ),
            last_message=build_json_object(
                SELECT_MESSAGES.where(Message.id.is_not(None)).correlate(Message)
            ),
            last_message_sender=build_json_object(sender.correlate(Message)),
            unread_count=case((Profile.is_complete, UNREAD_COUNT), else_=0),
            meeting=VISIBLE_MEETING,
        )
        .join_from(Group, Profile)
        .outerjoin(Message, (Message.id == LAST_MESSAGE_ID) & Profile.is_complete)
        .where(Profile.is_active)
    )


def build_page_fields(profile_condition: ColumnElement[bool]) -> dict[str, ColumnElement[Any]]:
    """The fields of a `GroupPage` for the matching profiles, most recently active group first."""
    activity_time = func.coalesce(Message.created_at, Profile.joined_at)
    groups = select_summaries().where(profile_condition).order_by(activity_time.desc())
    return {"items": build_json_array(groups), "has_more": false(), "server_time": func.now()}


IS_OWN_PROFILE = Profile.principal_id == bindparam("principal_id")
SUMMARY_OF_GROUP = select_summaries().where(IS_OWN_PROFILE, Group.id == bindparam("group_id"))
SUMMARY_TEXT = select_json_text(SUMMARY_OF_GROUP)
GROUP_LIST_TEXT = select_json_text(
    select_fields(
        GroupList, **build_page_fields(IS_OWN_PROFILE), blocks=build_json_array(BLOCKS_OF_PRINCIPAL)
    )
)


async def render_group_list(db: DatabaseSession, principal_id: UUID) -> str:
    return (await fetch_json_texts(db, GROUP_LIST_TEXT, {"principal_id": principal_id})).one()


async def get_group(db: DatabaseSession, group_id: UUID, principal_id: UUID) -> GroupData:
    parameters = {"principal_id": principal_id, "group_id": group_id}
    text = (await fetch_json_texts(db, SUMMARY_TEXT, parameters)).first()
    if text is None:
        raise build_membership_error(group_id, await find_profile(db, group_id, principal_id))
    return GroupData.model_validate_json(text)
