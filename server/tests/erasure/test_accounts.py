import asyncio

from sqlalchemy import select

from engawa.auth.models import SignInCode
from engawa.models import Model
from tests.support.clients import read_error_code, read_json
from tests.support.media import list_stored_files, upload_photo
from tests.support.moderation import create_report, get_listed_profile, get_report_detail


async def delete_account(user):
    assert (await user.http.delete("/users/me")).status_code == 204


async def dump_database(backend):
    tables = Model.metadata.sorted_tables
    results = [await backend.execute_statement(select(table)) for table in tables]
    return " ".join(str(value) for result in results for row in result for value in row)


async def test_profile_becomes_a_deleted_user_in_every_group(backend, creator, member):
    other_creator = await backend.create_group("Choir", "Wei")
    same_user = await backend.add_member(other_creator, "Haru", member.email)

    await delete_account(member)

    for viewer, target in [(creator, member), (other_creator, same_user)]:
        profile = await get_listed_profile(viewer, target)
        assert (profile["isDeleted"], profile["displayName"]) == (True, None)
        assert (await viewer.get_json(viewer.group_path))["memberCount"] == 1


async def test_message_text_stays(creator, member):
    await member.send_message("See you on Saturday")

    await delete_account(member)

    [message] = (await creator.get_json(f"{creator.group_path}/messages"))["items"]
    assert message["body"] == "See you on Saturday"


async def test_media_is_removed_from_storage(backend, member):
    photo = await upload_photo(member)
    await member.send_message("", attachmentIds=[photo["id"]])

    await delete_account(member)
    await backend.run_jobs()

    assert not list_stored_files(backend)


async def test_no_table_keeps_the_email_or_the_name(backend, member, guest):
    await create_report(member, guest)
    assert member.email in await dump_database(backend)

    await delete_account(member)

    dump = await dump_database(backend)
    assert member.email not in dump
    assert "haruka" not in dump.lower()


async def test_sign_in_codes_are_deleted(backend, member):
    body = {
        "email": member.email,
        "codeChallenge": "c" * 43,
        "redirectUri": f"{backend.url}/operator",
        "language": "en",
    }
    (await member.http.post("/auth/codes", json=body)).raise_for_status()

    await delete_account(member)

    assert (await backend.execute_statement(select(SignInCode.id))).all() == []


async def test_every_device_is_signed_out(backend, member):
    tablet = await backend.add_device(member)
    socket = await tablet.connect_socket()

    await delete_account(member)

    await socket.wait_for_event("session:end")
    assert read_error_code(await tablet.http.get("/groups")) == "authentication_required"


async def test_same_email_starts_an_empty_account(backend, member):
    await delete_account(member)

    user = await backend.sign_in_user(member.email)

    assert (await user.get_json("/groups"))["items"] == []


async def test_report_on_the_user_keeps_its_evidence(backend, member, guest):
    operator = await backend.sign_in_user(is_operator=True)
    report = await create_report(guest, member, await member.send_message("Go away"))

    await delete_account(member)

    detail = await get_report_detail(operator, report)
    assert (detail["targetName"], detail["messageBody"]) == ("Haruka", "Go away")


async def test_creator_role_passes_to_the_earliest_active_app_member(backend, creator, guest):
    former_member = await backend.add_member(creator, "Daniel")
    successor = await backend.add_member(creator, "Wei")
    await backend.add_member(creator, "Priya")
    await former_member.http.delete(f"{creator.group_path}/profile")

    await delete_account(creator)

    profiles = (await guest.get_json(f"{guest.group_path}/members"))["items"]
    creator_ids = [profile["id"] for profile in profiles if profile["role"] == "creator"]
    assert creator_ids == [successor.profile_id]


async def test_concurrent_deletions_leave_a_creator(backend, creator, member):
    successor = await backend.add_member(creator, "Wei")

    await asyncio.gather(delete_account(creator), delete_account(member))

    assert (await get_listed_profile(successor, successor))["role"] == "creator"


async def test_group_without_an_app_member_becomes_read_only(creator, guest):
    socket = await guest.connect_socket()

    await delete_account(creator)

    assert (await socket.wait_for_event("group:update"))["isReadOnly"]


async def test_read_only_groups_invite_is_revoked(creator, guest):
    token = await creator.get_invite_token()

    await delete_account(creator)

    assert read_error_code(await guest.http.get(f"/invites/{token}")) == "invite_revoked"


async def test_incomplete_membership_ends_when_the_group_becomes_read_only(backend, creator):
    user = await backend.sign_in_user()
    read_json(await user.http.post(f"/invites/{await creator.get_invite_token()}/accept"))

    await delete_account(creator)

    assert (await user.get_json("/groups"))["items"] == []


async def test_incomplete_profile_stays_unlisted(backend, creator):
    user = await backend.sign_in_user()
    read_json(await user.http.post(f"/invites/{await creator.get_invite_token()}/accept"))

    await delete_account(user)

    assert len((await creator.get_json(f"{creator.group_path}/members"))["items"]) == 1
