from tests.support.calls import connect_call, get_call_state, start_call
from tests.support.moderation import apply_report_action, create_report


async def test_account_deletion_ends_the_call(creator, member):
    call = await connect_call(creator, member)

    await member.http.delete("/users/me")

    assert await get_call_state(creator, call) == "ended"


async def test_suspension_ends_the_call(backend, creator, member):
    operator = await backend.sign_in_user(is_operator=True)
    call = await start_call(member, creator)

    await apply_report_action(operator, await create_report(creator, member), "suspend")

    assert await get_call_state(creator, call) == "ended"
