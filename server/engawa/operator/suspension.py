"""Suspends and restores the user or guest that a report is about."""

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import end_sessions
from engawa.calls.transitions import end_user_calls
from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.guests.models import Guest
from engawa.moderation.models import Report
from engawa.users.models import User


async def find_target(
    db: DatabaseSession, report: Report, *, for_update: bool = False
) -> User | Guest | None:
    """Return None for a guest whose group was deleted."""
    lock = {"key_share": True} if for_update else None
    if report.is_target_guest:
        return await db.get(Guest, report.target_principal_id, with_for_update=lock)
    return await db.get(User, report.target_principal_id, with_for_update=lock)


def is_suspended(target: User | Guest) -> bool:
    return target.suspended_at is not None if isinstance(target, Guest) else not target.is_active


async def set_suspension(db: DatabaseSession, report: Report, *, should_suspend: bool) -> bool:
    """Return whether the state changed. Ending the sessions makes a suspension apply at once."""
    target = await find_target(db, report, for_update=True)
    if target is None:
        raise ApiError(ErrorCode.PROFILE_NOT_FOUND, f"the guest of report {report.id} is deleted")
    if is_suspended(target) == should_suspend:
        return False
    if isinstance(target, Guest):
        target.suspended_at = get_current_time() if should_suspend else None
    else:
        target.is_active = not should_suspend
    if should_suspend:
        await end_user_calls(db, target.id)
        await end_sessions(db, DeviceSession.principal_id == target.id)
    return True
