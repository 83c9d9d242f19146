from uuid import UUID

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.profiles.models import Profile


async def get_target_profile(db: DatabaseSession, profile_id: UUID) -> Profile:
    """Return a current or former member of any group. The caller must authorize the access."""
    profile = await db.get(Profile, profile_id)
    if profile is None or not profile.is_published:
        raise ApiError(ErrorCode.PROFILE_NOT_FOUND, f"profile {profile_id} does not exist")
    return profile
