import pytest

from tests.support.meetings import save_meeting, set_rsvp
from tests.support.push import register_push_token, run_push_jobs


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [
        ("ja", "次の集まりが決まりました：Practice\n4月10日(土) 14:00（GMT+09:00）"),
        ("en", "New meeting: Practice\nSat, Apr 10 at 2:00\u202fPM (GMT+09:00)"),
        ("zh-Hans", "新的聚会：Practice\n4月10日周六 14:00（GMT+09:00）"),
        ("zh-Hant", "新的聚會：Practice\n4月10日週六 下午2:00（GMT+09:00）"),
        ("ko", "새 모임: Practice\n4월 10일 (토) 오후 2:00 (GMT+09:00)"),
        ("es", "Nueva reunión: Practice\nsáb, 10 abr, 14:00 (GMT+09:00)"),
    ],
)
async def test_new_meeting_is_localized(backend, creator, recipient, language, expected_body):
    await recipient.http.patch("/users/me", json={"deviceLanguage": language})

    await save_meeting(creator)

    [payload] = await run_push_jobs(backend)
    assert (payload.title, payload.body, payload.data.kind) == ("Go Club", expected_body, "meeting")


async def test_only_the_latest_pending_edit_is_pushed(backend, creator, recipient):
    await save_meeting(creator)
    await run_push_jobs(backend)

    await save_meeting(creator, title="Tournamnet")
    await save_meeting(creator, title="Tournament")

    [payload] = await run_push_jobs(backend)
    assert payload.body.startswith("Meeting updated: Tournament\n")


async def test_answer_does_not_cancel_a_pending_push(backend, creator, recipient):
    await set_rsvp(creator, await save_meeting(creator))

    assert len(await run_push_jobs(backend)) == 1


async def test_author_receives_nothing(backend, creator):
    await register_push_token(creator, "creator-phone")

    await save_meeting(creator)

    assert await run_push_jobs(backend) == []


async def test_blocker_of_the_author_receives_nothing(backend, creator, recipient):
    await recipient.http.put(f"/blocks/{creator.profile_id}")

    await save_meeting(creator)

    assert await run_push_jobs(backend) == []


async def test_past_meeting_is_not_pushed(backend, creator, recipient):
    await save_meeting(creator, startsAt="2020-04-10T05:00:00Z")

    assert await run_push_jobs(backend) == []
