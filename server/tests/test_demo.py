from dev.demo.loading import OPERATOR_EMAIL, ORGANIZER_EMAIL, load_clubs


async def test_demo_clubs_load_once(backend):
    await load_clubs(backend.context)
    await load_clubs(backend.context)

    organizer = await backend.sign_in_user(ORGANIZER_EMAIL)
    groups = (await organizer.get_json("/groups"))["items"]
    assert [(group["name"], group["memberCount"], group["unreadCount"]) for group in groups] == [
        ("Go Club", 12, 2),
        ("JLPT N2 Study", 6, 8),
        ("写真サークル", 7, 0),
        ("Riverside Choir", 5, 0),
        ("Sunday Runners", 5, 0),
        ("Book Circle", 4, 0),
        ("Club de español", 5, 0),
    ]
    operator = await backend.sign_in_user(OPERATOR_EMAIL, is_operator=True)
    assert len((await operator.get_json("/operator/reports", status="open"))["items"]) == 4
