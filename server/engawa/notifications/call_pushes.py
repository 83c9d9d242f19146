"""Builds the callee's notification of a ringing or missed call."""

from sqlalchemy import select

from engawa.calls.models import Call, CallState
from engawa.calls.queries import build_block_condition
from engawa.database import DatabaseSession
from engawa.groups.models import Group
from engawa.languages import Language
from engawa.notifications.delivery import Push
from engawa.notifications.gateway import PushContent, PushData, PushKind
from engawa.notifications.jobs import ChangedCall
from engawa.notifications.recipients import list_recipients
from engawa.notifications.texts import TEXTS_BY_LANGUAGE
from engawa.profiles.models import Profile


def build_call_content(
    call: Call, caller: Profile, group: Group, language: Language
) -> PushContent:
    texts = TEXTS_BY_LANGUAGE[language]
    is_ringing = call.state is CallState.RINGING
    template = texts.incoming_call if is_ringing else texts.missed_call
    kind = PushKind.INCOMING_CALL if is_ringing else PushKind.MISSED_CALL
    return PushContent(
        title=group.name,
        body=template.format(name=caller.display_name),
        data=PushData(kind=kind, group_id=group.id, call_id=call.id),
        collapse_key=f"call:{call.id}",
        expires_at=call.expires_at if is_ringing else None,
    )


async def build_call_pushes(db: DatabaseSession, change: ChangedCall) -> list[Push]:
    statement = (
        select(Call, Profile, Group)
        .join(Profile, Profile.id == Call.caller_profile_id)
        .join(Group, Group.id == Call.group_id)
        .where(
            Call.id == change.call_id,
            Call.version == change.version,
            ~Call.is_blocked,
            Profile.is_member,
        )
    )
    row = (await db.execute(statement)).tuples().one_or_none()
    if row is None:
        return []
    call, caller, group = row
    is_blocked = build_block_condition(call.caller_user_id, call.callee_user_id)
    recipients = await list_recipients(db, Profile.id == call.callee_profile_id, ~is_blocked)
    return [
        Push(recipient, build_call_content(call, caller, group, recipient.language))
        for recipient in recipients
    ]
