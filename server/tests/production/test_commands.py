import asyncio
import json
from dataclasses import replace

import pytest
from typer.testing import CliRunner

from engawa.cli import cli
from engawa.jobs.queue import CeleryJobQueue, Job
from engawa.mail.mailer import Mail, MailDeliveryError
from engawa.mail.smtp import SmtpMailer
from engawa.main import load_settings
from tests.support import sign_in
from tests.support.clients import Client, read_json
from tests.support.ports import find_free_port
from tests.support.processes import run_process

MAIL = Mail(recipient="ken@example.com", subject="ログインコード：123456", text="<b>本文</b>")


async def run_command(*arguments):
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments)


async def test_grant_operator_accepts_a_typed_address(backend):
    user = await backend.sign_in_user("ken@example.com")

    await run_command("grant-operator", "Ken@Example.com")

    assert (await user.get_json("/users/me"))["isOperator"] is True


async def test_revoke_operator_applies_to_an_open_session(backend):
    operator = await backend.sign_in_user(is_operator=True)

    await run_command("revoke-operator", operator.email)

    assert (await operator.get_json("/users/me"))["isOperator"] is False


async def test_revoke_operator_fails_for_an_unknown_address():
    result = await run_command("revoke-operator", "nobody@example.com")

    assert (result.exit_code, result.output) == (1, "nobody@example.com is not an operator\n")


async def test_migrate_can_be_repeated():
    assert (await run_command("migrate")).exit_code == 0


async def test_migrate_names_the_setting_of_an_unreachable_database(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/engawa")

    assert (await run_command("migrate")).output.startswith("Check DATABASE_URL")


async def test_mailer_delivers_unicode_as_plain_text(inbox):
    await SmtpMailer(load_settings()).send_mail(MAIL)

    [message] = inbox.messages
    assert (message["From"], message["To"]) == ("Engawa <engawa@example.com>", MAIL.recipient)
    assert message["Subject"] == MAIL.subject
    assert message.get_body(["plain"]).get_content() == MAIL.text


async def test_mailer_refuses_a_server_without_starttls_by_default(monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")

    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        await SmtpMailer(load_settings()).send_mail(MAIL)


async def test_worker_retries_refused_mail_and_logs_no_code_or_address(backend, environment, inbox):
    backend.context.adapters = replace(backend.adapters, job_queue=CeleryJobQueue(backend.settings))
    http = backend.create_client().http
    inbox.pending_refusal_count = 1

    await sign_in.request_code(http)
    async with run_process(
        "engawa", "worker", "--concurrency=1", environment=environment
    ) as worker:
        await worker.wait_for_lines("Task send_mail", "succeeded")

    [message] = inbox.messages
    code = sign_in.parse_code(message["Subject"])
    assert (await sign_in.verify_code(http, code)).status_code == 200
    assert worker.find_lines(message["Subject"]) == []
    assert worker.find_lines(sign_in.EMAIL) == []


async def test_server_logs_json_without_secrets_and_shuts_down(backend, environment):
    creator = await backend.create_group(email=sign_in.EMAIL)
    invite_token = await creator.get_invite_token()
    await sign_in.request_code(creator.http)
    await backend.run_jobs()
    code = sign_in.parse_code(backend.adapters.mailer.mails[-1].subject)
    client = Client(f"http://127.0.0.1:{environment['PORT']}")
    client.profile = creator.profile
    backend.clients.append(client)

    async with run_process("engawa", "serve", environment=environment) as server:
        await server.wait_for_lines("listening")
        authorization_code = await sign_in.get_authorization_code(client.http, code)
        session = read_json(await sign_in.create_session(client.http, authorization_code))
        client.set_token(session["token"])
        await client.send_message("confidential")
        await client.get_json(f"{client.group_path}/search", q="confidential")
        response = await client.http.get(f"/i/{invite_token}")

    entries = [json.loads(line) for line in server.lines]
    [entry] = [entry for entry in entries if entry.get("route") == "/i/{token}"]
    assert entry["request_id"] == response.headers["x-request-id"]
    assert entries[-1]["event"] == "stopped"
    for secret in (f'"{code}"', authorization_code, client.token, invite_token, "confidential"):
        assert server.find_lines(secret) == []


async def test_worker_logs_a_failed_job_without_the_exception_message(backend, environment):
    # The validation error for this mismatched payload quotes the payload.
    mail = Mail(recipient="", subject="", text="confidential")
    await CeleryJobQueue(backend.settings).enqueue_job(Job("convert_video", Mail), mail)

    async with run_process(
        "engawa", "worker", "--concurrency=1", environment=environment
    ) as worker:
        await worker.wait_for_lines("Task convert_video", "ValidationError")

    assert worker.find_lines("confidential") == []
