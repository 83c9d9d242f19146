from uuid import UUID

from sqlalchemy import select

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import check_writable
from engawa.messages.models import Reaction
from engawa.messages.publishing import publish_message
from engawa.messages.queries import load_message
from engawa.messages.schemas import REACTION_TOGGLE, MessageData, ReactionToggle
from engawa.messages.service import check_not_deleted, lock_message
from engawa.settings import Settings


async def check_reaction_limit(
    db: DatabaseSession, settings: Settings, request: ReactionToggle
) -> None:
    """At the limit, members can still add an emoji that the message already has."""
    statement = select(Reaction.emoji).filter_by(message_id=request.message_id).distinct()
    emojis = set(await db.scalars(statement))
    if request.emoji not in emojis and len(emojis) >= settings.max_reactions_per_message:
        raise ApiError(
            ErrorCode.REACTION_LIMIT_REACHED,
            f"message {request.message_id} has {len(emojis)} distinct reactions",
            {"limit": settings.max_reactions_per_message},
        )


async def set_reaction(
    db: DatabaseSession, settings: Settings, principal_id: UUID, request: ReactionToggle
) -> MessageData:
    """A request for the current state, such as a retry, returns the message as it is."""
    membership, message = await lock_message(db, principal_id, request.message_id)
    key = {"message_id": message.id, "profile_id": membership.profile.id, "emoji": request.emoji}
    reaction = await db.get(Reaction, key)
    if request.is_active == (reaction is not None):
        return await load_message(db, message.id)
    check_not_deleted(message)
    check_writable(membership.group)
    if reaction:
        await db.delete(reaction)
    else:
        await check_reaction_limit(db, settings, request)
        db.add(Reaction(**key))
    return await publish_message(db, membership.group, message, REACTION_TOGGLE)
