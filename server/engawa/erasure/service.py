"""Deletes an account or a guest's data. Message text stays, under an anonymous profile."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from engawa.auth.codes import compute_keyed_hash
from engawa.auth.models import AuthorizationCode, DeviceSession, SignInCode
from engawa.auth.sessions import end_sessions
from engawa.calls.transitions import end_user_calls
from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.erasure.succession import reassign_creator_role
from engawa.groups.membership import build_membership_error, find_profile, lock_group
from engawa.groups.models import Group
from engawa.groups.service import lock_user
from engawa.guests.models import ConvertedDevice, Guest, GuestDevice
from engawa.media.deletion import delete_profile_media
from engawa.moderation.models import Block, Report
from engawa.profiles.models import Profile, ProfileStatus, Role
from engawa.profiles.service import publish_profile
from engawa.settings import Settings
from engawa.transfers.models import Transfer
from engawa.users.models import User


async def delete_erased_devices(db: DatabaseSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the device key hashes of the deleted profiles that match `conditions`.

    A ban or a suspension keeps them while it lasts, since it needs them to refuse the browser.
    """
    profile_ids = (
        select(Profile.id)
        .outerjoin(Guest)
        .where(
            Profile.deleted_at.is_not(None),
            Profile.status != ProfileStatus.BANNED,
            Guest.suspended_at.is_(None),
            *conditions,
        )
    )
    guest_ids = profile_ids.with_only_columns(Profile.guest_id)
    await db.execute(delete(ConvertedDevice).where(ConvertedDevice.profile_id.in_(profile_ids)))
    await db.execute(delete(GuestDevice).where(GuestDevice.guest_id.in_(guest_ids)))


async def erase_profile(db: DatabaseSession, group: Group, profile: Profile) -> None:
    """A banned profile stays banned. Needs the group's row lock."""
    await delete_profile_media(db, group, profile)
    await db.execute(delete(Block).filter_by(blocker_profile_id=profile.id))
    await db.execute(delete(Transfer).filter_by(profile_id=profile.id))
    if profile.status is ProfileStatus.ACTIVE:
        profile.status = ProfileStatus.LEFT
    was_creator = profile.role is Role.CREATOR
    profile.role = Role.MEMBER
    profile.display_name = profile.name_key = None
    profile.deleted_at = get_current_time()
    await delete_erased_devices(db, Profile.id == profile.id)
    if profile.is_published:
        await publish_profile(db, group, profile)
    if was_creator:
        await reassign_creator_role(db, group)


async def erase_principal(db: DatabaseSession, principal_id: UUID) -> None:
    """Erase what users and guests have in common outside their profiles."""
    await end_sessions(db, DeviceSession.principal_id == principal_id)
    await db.execute(
        update(Report).filter_by(reporter_principal_id=principal_id).values(reporter_name=None)
    )


async def erase_email(db: DatabaseSession, settings: Settings, user: User) -> None:
    email_hash = compute_keyed_hash(settings, user.email)
    await db.execute(delete(SignInCode).filter_by(email_hash=email_hash))
    await db.execute(delete(AuthorizationCode).filter_by(email=user.email))
    user.auth_subject = None
    user.email = ""


async def erase_user(db: DatabaseSession, settings: Settings, user: User) -> None:
    await lock_user(db, user.id)
    groups = await db.scalars(
        select(Group)
        .where(Group.id.in_(select(Profile.group_id).filter_by(user_id=user.id)))
        .order_by(Group.id)
        .with_for_update(key_share=True)
    )
    group_by_id = {group.id: group for group in groups}
    await end_user_calls(db, user.id)
    await erase_principal(db, user.id)
    for profile in await db.scalars(select(Profile).filter_by(user_id=user.id)):
        await erase_profile(db, group_by_id[profile.group_id], profile)
    await erase_email(db, settings, user)
    user.is_superuser = False
    user.deleted_at = get_current_time()


async def erase_guest(db: DatabaseSession, group_id: UUID, guest_id: UUID) -> None:
    group = await lock_group(db, group_id)
    profile = await find_profile(db, group_id, guest_id)
    if profile is None:
        raise build_membership_error(group_id)
    await erase_principal(db, guest_id)
    await erase_profile(db, group, profile)
    await db.execute(
        update(GuestDevice).filter_by(guest_id=guest_id).values(browser_name=None, system_name=None)
    )
