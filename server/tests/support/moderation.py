"""Requests for blocks, reports, bans and operator actions."""

from tests.support.clients import read_json


async def request_report(reporter, target, message=None, **fields):
    body = {
        "targetProfileId": target.profile_id,
        "messageId": message and message["id"],
        "reason": "spam",
    }
    return await reporter.http.post("/reports", json=body | fields)


async def create_report(reporter, target, message=None, **fields):
    return read_json(await request_report(reporter, target, message, **fields))


async def request_member_action(actor, action, target, **options):
    """`action` is remove, ban or unban."""
    path = f"{actor.group_path}/members/{target.profile_id}/{action}"
    return await actor.http.post(path, json=options or None)


async def apply_member_action(creator, action, target, **options):
    (await request_member_action(creator, action, target, **options)).raise_for_status()


async def get_listed_profile(viewer, target):
    profiles = (await viewer.get_json(f"{viewer.group_path}/members"))["items"]
    return next(profile for profile in profiles if profile["id"] == target.profile_id)


async def get_report_detail(operator, report):
    return await operator.get_json(f"/operator/reports/{report['id']}")


async def request_report_action(operator, report, kind):
    path = f"/operator/reports/{report['id']}/actions"
    return await operator.http.post(path, json={"kind": kind})


async def apply_report_action(operator, report, kind):
    return read_json(await request_report_action(operator, report, kind))
