"""The mail that announces a new report. It holds no user-written text."""

from dataclasses import dataclass

from engawa.languages import Language
from engawa.mail.mailer import Mail
from engawa.moderation.models import Report, ReportReason
from engawa.settings import Settings
from engawa.users.models import User


@dataclass(frozen=True)
class ReportMailTexts:
    subject: str
    body: str
    reasons: dict[ReportReason, str]


TEXTS_BY_LANGUAGE = {
    Language.JAPANESE: ReportMailTexts(
        subject="【Engawa】新しい通報：{reason}",
        body="メンバーから新しい通報が届きました。\n理由：{reason}\n\n内容を確認してください。\n{url}\n",
        reasons={
            ReportReason.SPAM: "スパム",
            ReportReason.HARASSMENT: "嫌がらせ",
            ReportReason.SEXUAL: "性的な内容",
            ReportReason.VIOLENCE: "暴力",
            ReportReason.OTHER: "その他",
        },
    ),
    Language.ENGLISH: ReportMailTexts(
        subject="New Engawa report: {reason}",
        body="A member sent a new report.\nReason: {reason}\n\nReview it in the inbox:\n{url}\n",
        reasons={
            ReportReason.SPAM: "Spam",
            ReportReason.HARASSMENT: "Harassment",
            ReportReason.SEXUAL: "Sexual content",
            ReportReason.VIOLENCE: "Violence",
            ReportReason.OTHER: "Something else",
        },
    ),
    Language.SIMPLIFIED_CHINESE: ReportMailTexts(
        subject="Engawa 新举报：{reason}",
        body="有成员提交了新的举报。\n原因：{reason}\n\n请前往收件箱审核：\n{url}\n",
        reasons={
            ReportReason.SPAM: "垃圾信息",
            ReportReason.HARASSMENT: "骚扰",
            ReportReason.SEXUAL: "色情内容",
            ReportReason.VIOLENCE: "暴力",
            ReportReason.OTHER: "其他",
        },
    ),
    Language.TRADITIONAL_CHINESE: ReportMailTexts(
        subject="Engawa 新檢舉：{reason}",
        body="有成員送出了新的檢舉。\n原因：{reason}\n\n請前往收件匣審查：\n{url}\n",
        reasons={
            ReportReason.SPAM: "垃圾訊息",
            ReportReason.HARASSMENT: "騷擾",
            ReportReason.SEXUAL: "色情內容",
            ReportReason.VIOLENCE: "暴力",
            ReportReason.OTHER: "其他",
        },
    ),
    Language.KOREAN: ReportMailTexts(
        subject="[Engawa] 새 신고: {reason}",
        body="새 신고가 접수되었습니다.\n사유: {reason}\n\n신고 수신함에서 확인해 주세요.\n{url}\n",
        reasons={
            ReportReason.SPAM: "스팸",
            ReportReason.HARASSMENT: "괴롭힘",
            ReportReason.SEXUAL: "성적인 콘텐츠",
            ReportReason.VIOLENCE: "폭력",
            ReportReason.OTHER: "기타",
        },
    ),
    Language.SPANISH: ReportMailTexts(
        subject="Nueva denuncia en Engawa: {reason}",
        body="Hay una denuncia nueva.\nMotivo: {reason}\n\nRevísala en la bandeja:\n{url}\n",
        reasons={
            ReportReason.SPAM: "Spam",
            ReportReason.HARASSMENT: "Acoso",
            ReportReason.SEXUAL: "Contenido sexual",
            ReportReason.VIOLENCE: "Violencia",
            ReportReason.OTHER: "Otro motivo",
        },
    ),
}


def build_report_mail(settings: Settings, operator: User, report: Report) -> Mail:
    texts = TEXTS_BY_LANGUAGE[operator.language]
    reason = texts.reasons[report.reason]
    url = f"{settings.public_url}/operator?report={report.id}"
    return Mail(
        recipient=operator.email,
        subject=texts.subject.format(reason=reason),
        text=texts.body.format(reason=reason, url=url),
    )
