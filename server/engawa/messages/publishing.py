from engawa.database import DatabaseSession
from engawa.groups.membership import queue_group_event
from engawa.groups.models import Group
from engawa.messages.models import Message
from engawa.messages.queries import load_message
from engawa.messages.schemas import MessageData
from engawa.realtime.emitter import ServerEvent


async def publish_message(
    db: DatabaseSession, group: Group, message: Message, event: ServerEvent[MessageData]
) -> MessageData:
    """Record a change to a stored message or its attachments. Needs the group's row lock."""
    message.revision = group.increment_revision()
    message_data = await load_message(db, message.id)
    await queue_group_event(db, group.id, event, message_data)
    return message_data
