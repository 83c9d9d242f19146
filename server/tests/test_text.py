import json
import unicodedata
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from engawa.groups.schemas import GroupDescription, GroupName
from engawa.profiles.schemas import DisplayName
from engawa.text import OpaqueText, is_blank, normalize_display_name
from tests.support.clients import read_error_code

display_name_adapter = TypeAdapter(DisplayName)
single_line_adapters = [display_name_adapter, TypeAdapter(GroupName)]
text_adapters = [*single_line_adapters, TypeAdapter(GroupDescription), TypeAdapter(OpaqueText)]

VISIBLE_CHARACTERS = "aZßéñがガｶ한碁𠮷😀Ａ1"
words = st.text(VISIBLE_CHARACTERS, min_size=1, max_size=10)
spaces = st.text(" \t\n\xa0\u2003\u3000", max_size=5)
invisible_text = st.text(
    "\xad\u034f\u115f\u1160\u180e\u200b\u200d\u200e\u2060\u2800\u3164\ufe0f\ufeff\uffa0\U000e0020"
)
unstorable_characters = st.just("\0") | st.integers(0xD800, 0xDFFF).map(chr)
control_characters = st.characters(categories=["Cc"]) | st.sampled_from(
    "\u2028\u2029\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069"
)


@given(st.lists(spaces | invisible_text))
def test_text_without_a_visible_character_is_blank(parts):
    assert is_blank("".join(parts))


@given(invisible_text, words)
def test_text_with_a_visible_character_is_not_blank(padding, word):
    assert not is_blank(padding + word + padding)


@given(st.text())
def test_normalization_is_idempotent(name):
    name_key = normalize_display_name(name)

    assert normalize_display_name(name_key) == name_key


@given(st.text(), st.sampled_from(["NFC", "NFD", "NFKC", "NFKD"]))
def test_names_compare_equal_in_every_unicode_form(name, form):
    assert normalize_display_name(unicodedata.normalize(form, name)) == normalize_display_name(name)


@given(words)
def test_names_compare_equal_in_either_case(word):
    assert normalize_display_name(word.upper()) == normalize_display_name(word.lower())


@given(words, invisible_text)
def test_invisible_characters_do_not_distinguish_names(word, separator):
    disguised = separator.join(unicodedata.normalize("NFD", word))

    assert normalize_display_name(disguised) == normalize_display_name(word)


@given(words, spaces)
def test_repeated_spaces_do_not_distinguish_names(word, padding):
    spaced = f"{padding}{word} {padding}{word}"

    assert normalize_display_name(spaced) == normalize_display_name(f"{word} {word}")


@pytest.mark.parametrize(("first", "second"), [("Lucia", "Lucía"), ("かき", "かぎ"), ("A B", "AB")])
def test_visibly_different_names_stay_distinct(first, second):
    assert normalize_display_name(first) != normalize_display_name(second)


@given(st.text(VISIBLE_CHARACTERS, min_size=30, max_size=30), spaces)
def test_length_counts_code_points_after_trimming(name, padding):
    assert display_name_adapter.validate_python(padding + name + padding) == name
    with pytest.raises(ValidationError):
        display_name_adapter.validate_python(name + "a")


@given(st.sampled_from(single_line_adapters), words, control_characters)
def test_single_line_fields_reject_control_characters(adapter, word, character):
    with pytest.raises(ValidationError):
        adapter.validate_python(word + character + word)


@given(st.sampled_from(text_adapters), words, unstorable_characters, st.integers(0, 10))
def test_fields_reject_nul_and_lone_surrogates(adapter, word, character, index):
    with pytest.raises(ValidationError):
        adapter.validate_python(word[:index] + character + word[index:])


async def list_valid_requests(creator):
    group = {"name": "Go Club", "description": "Saturdays"}
    device = {"deviceKey": creator.device_key}
    invite = {"inviteToken": await creator.get_invite_token()}
    return [
        ("POST", "/groups", group | {"clientId": str(uuid4())}),
        ("PUT", creator.group_path, group),
        ("PUT", f"{creator.group_path}/creator", {"profileId": creator.profile_id}),
        ("PUT", f"{creator.group_path}/profile", {"displayName": "Ken"}),
        ("POST", "/guests/join", invite | device | {"displayName": "Mia"}),
        ("POST", "/guests/session", device | {"groupId": creator.group_id}),
        ("POST", "/guests/groups", device),
        ("POST", "/guests/membership", invite | device),
        ("POST", "/guests/transfers/token/accept", device),
    ]


@pytest.mark.parametrize("character", ["\0", "\ud800"], ids=["nul", "surrogate"])
async def test_unstorable_character_in_any_field_is_a_validation_error(creator, character):
    headers = {"Content-Type": "application/json"}

    for method, path, body in await list_valid_requests(creator):
        for field, value in body.items():
            content = json.dumps(body | {field: value + character})
            response = await creator.http.request(method, path, content=content, headers=headers)
            assert read_error_code(response) == "validation_failed", (path, field)


@pytest.mark.parametrize("segment", ["a%00", "%ED%A0%80", "%20", "a" * 1000], ids=len)
async def test_malformed_path_segment_is_a_client_error(creator, guest, segment):
    responses = [
        await creator.http.get(f"/groups/{segment}"),
        await creator.http.get(f"/invites/{segment}"),
        await creator.http.get(f"/invites/{segment}/membership"),
        await creator.http.post(f"/invites/{segment}/accept"),
        await creator.http.get(f"/guests/transfers/{segment}"),
        await creator.http.post(f"/guests/transfers/{segment}/accept"),
        await guest.http.delete(f"/guests/transfers/{segment}"),
        await guest.http.delete(f"/guests/devices/{segment}"),
    ]

    assert {response.status_code for response in responses} <= {404, 422}


@pytest.mark.parametrize("suffix", [rb"\000", b"\xed\xa0\x80"], ids=["nul", "surrogate"])
async def test_malformed_cookie_counts_as_absent(backend, creator, suffix):
    response = await backend.create_client().http.post(
        "/guests/session",
        json={"groupId": creator.group_id},
        headers={"Cookie": b'engawa_device="' + b"k" * 32 + suffix + b'"'},
    )

    assert read_error_code(response) == "membership_required"
