"""PostgreSQL renders these responses, so FastAPI does not validate them."""

from datetime import UTC, datetime

import pytest
from hypothesis import example, given, strategies
from pydantic import TypeAdapter
from sqlalchemy import DateTime, func, literal, select

from engawa.groups.schemas import GroupChanges, GroupList
from engawa.json_queries import format_time
from engawa.messages.schemas import HistoryPage
from tests.support.media import upload_avatar, upload_photo
from tests.support.meetings import save_meeting, set_rsvp
from tests.support.messages import block_member, request_reaction, request_receipts

TEXT_WITH_ESCAPES = 'a "quote", a \\ backslash,\na line break, \x1f, \u2028 and 🀄'


@pytest.fixture
async def populated_group(creator, member, guest):
    """Give a value to every nested object of a response."""
    await upload_avatar(member)
    await set_rsvp(member, await save_meeting(creator))
    await block_member(creator, guest)
    quoted = await creator.send_message("", attachmentIds=[(await upload_photo(creator))["id"]])
    reply = await member.send_message(
        TEXT_WITH_ESCAPES,
        replyToId=quoted["id"],
        attachmentIds=[(await upload_photo(member))["id"]],
    )
    await request_reaction(creator, reply)
    await request_receipts(creator, reply)


@pytest.mark.usefixtures("populated_group")
@pytest.mark.parametrize(
    ("path", "schema"),
    [
        ("/groups", GroupList),
        ("{group_path}/messages", HistoryPage),
        ("{group_path}/changes?afterRevision=0&lastSequence=100", GroupChanges),
    ],
)
async def test_response_equals_the_serialized_schema(creator, path, schema):
    response = await creator.http.get(path.format(group_path=creator.group_path))

    assert response.text == schema.model_validate_json(response.text).model_dump_json()


@given(time=strategies.datetimes(min_value=datetime(1970, 1, 1), timezones=strategies.just(UTC)))  # noqa: DTZ001
@example(time=datetime(2027, 4, 8, 10, tzinfo=UTC))
async def test_time_is_formatted_like_pydantic_in_any_session_time_zone(app, time):
    async with app.state.context.open_database() as db:
        await db.execute(select(func.set_config("TimeZone", "Asia/Tokyo", True)))

        text = await db.scalar(select(format_time(literal(time, DateTime(timezone=True)))))

    assert text == TypeAdapter(datetime).dump_python(time, mode="json")
