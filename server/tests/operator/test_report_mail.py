import pytest
from sqlalchemy import update

from engawa.languages import Language
from engawa.moderation.models import ReportReason
from engawa.operator.report_mail import TEXTS_BY_LANGUAGE
from engawa.users.models import User


@pytest.mark.usefixtures("operator", "report")
async def test_each_operator_is_mailed_in_their_language(backend):
    other_operator = await backend.sign_in_user("unei@example.com", is_operator=True)
    await other_operator.http.patch("/users/me", json={"uiLanguage": "ja"})

    await backend.run_jobs()

    assert {mail.recipient: mail.subject for mail in backend.adapters.mailer.mails} == {
        "ops@example.com": "New Engawa report: Spam",
        "unei@example.com": "【Engawa】新しい通報：スパム",
    }


@pytest.mark.usefixtures("operator")
async def test_mail_links_to_the_report_without_quoting_it(backend, report):
    await backend.run_jobs()

    [mail] = backend.adapters.mailer.mails
    assert f"{backend.url}/operator?report={report['id']}" in mail.text
    assert "Earn" not in mail.text


@pytest.mark.usefixtures("report")
async def test_suspended_operator_is_not_mailed(backend, operator):
    await backend.execute_statement(
        update(User).filter_by(email=operator.email).values(is_active=False)
    )

    await backend.run_jobs()

    assert backend.adapters.mailer.mails == []


@pytest.mark.parametrize("language", Language)
def test_every_language_names_every_reason(language):
    assert set(TEXTS_BY_LANGUAGE[language].reasons) == set(ReportReason)
