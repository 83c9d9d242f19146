"""Loads the demo clubs into an empty database."""

import secrets
from dataclasses import replace
from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from tzlocal import get_localzone_name

from dev.adapters import create_dev_adapters
from dev.demo.content import DemoClub, DemoMeeting, DemoMember, read_clubs
from dev.demo.conversations import load_conversation
from dev.demo.pictures import open_picture
from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.groups.membership import get_active_profile, lock_group, lock_membership
from engawa.groups.models import Group
from engawa.groups.schemas import GroupCreate
from engawa.groups.service import create_group, join_group
from engawa.guests.devices import Browser
from engawa.guests.service import create_guest
from engawa.media.avatars import set_avatar
from engawa.meetings.schemas import MeetingUpdate, RsvpUpdate
from engawa.meetings.service import save_meeting, set_rsvp
from engawa.profiles.models import Profile
from engawa.profiles.service import set_display_name
from engawa.settings import Settings
from engawa.users.models import User
from engawa.users.service import get_or_create_user, grant_operator_role

ORGANIZER_EMAIL = "ken@example.com"
MEMBER_EMAIL = "haruka@example.com"
OPERATOR_EMAIL = "operator@example.com"


async def add_member(
    db: DatabaseSession, settings: Settings, group: Group, member: DemoMember, now: datetime
) -> Profile:
    if member.email:
        user = await get_or_create_user(db, member.email)
        await join_group(db, settings, group, user.id)
        profile = await get_active_profile(db, group.id, user.id)
    else:
        profile = await create_guest(db, group.id, Browser([secrets.token_hex()], user_agent=""))
    await set_display_name(db, settings, group, profile, member.name)
    profile.joined_at = now - timedelta(days=member.joined_days_ago)
    return profile


async def create_club(context: AppContext, club: DemoClub, now: datetime) -> dict[str, Profile]:
    """Return the members' profiles by display name."""
    settings = context.settings
    async with context.open_database() as db:
        creator = await get_or_create_user(db, club.creator_email)
        request = GroupCreate(client_id=uuid4(), name=club.name, description=club.description)
        group = await lock_group(db, await create_group(db, settings, creator.id, request))
        profiles = {
            item.name: await add_member(db, settings, group, item, now) for item in club.members
        }
        group.created_at = min(profile.joined_at for profile in profiles.values())
        await db.commit()
    for member in club.members:
        if member.avatar:
            await set_avatar(context, profiles[member.name], open_picture(member.avatar))
    return profiles


async def schedule_meeting(
    context: AppContext, entry: DemoMeeting, profiles: dict[str, Profile], now: datetime
) -> None:
    creator, *_ = profiles.values()
    starts_at = entry.compute_start_time(now)
    request = MeetingUpdate(
        title=entry.title,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=entry.duration_hours),
        time_zone=str(now.tzinfo),
        place=entry.place,
        note=entry.note,
    )
    async with context.open_database() as db:
        membership = await lock_membership(db, creator.group_id, creator.principal_id)
        meeting = await save_meeting(db, context, membership, request)
        for answer, names in entry.answers.items():
            rsvp = RsvpUpdate(meeting_id=meeting.id, answer=answer)
            for name in names:
                await set_rsvp(db, profiles[name].principal_id, rsvp)
        await db.commit()


async def load_clubs(context: AppContext) -> None:
    """Do nothing in a database that has a user."""
    async with context.open_database() as db:
        if await db.scalar(select(User.id).limit(1)):
            return
        await grant_operator_role(db, OPERATOR_EMAIL)
        await db.commit()
    now = datetime.now(ZoneInfo(get_localzone_name() or "UTC"))
    for club in read_clubs():
        profiles = await create_club(context, club, now)
        await load_conversation(context, club, profiles, now)
        if club.meeting:
            await schedule_meeting(context, club.meeting, profiles, now)


async def load_demo_data(settings: Settings) -> None:
    context = AppContext(settings, replace(create_dev_adapters(settings), push_gateway=None))
    await load_clubs(context)
    await context.close_connections()
    print(f"Demo sign-in: {ORGANIZER_EMAIL} or {MEMBER_EMAIL}; at /operator, {OPERATOR_EMAIL}")
