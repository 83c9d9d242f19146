"""The Open Graph tags from which messengers build the preview of an invite link."""

from sqlalchemy.exc import DBAPIError

from engawa.database import DatabaseSession
from engawa.error_handlers import OUTAGE_EXCEPTIONS
from engawa.errors import ApiError
from engawa.invites.service import preview_invite
from engawa.languages import Language
from engawa.pages.templating import render_template
from engawa.settings import Settings
from engawa.text import check_storable

TITLES = {
    Language.JAPANESE: "「{group_name}」への招待",
    Language.ENGLISH: "You’re invited to {group_name}",
    Language.SIMPLIFIED_CHINESE: "邀请你加入“{group_name}”",
    Language.TRADITIONAL_CHINESE: "邀請你加入「{group_name}」",
    Language.KOREAN: "‘{group_name}’ 그룹에 초대합니다",
    Language.SPANISH: "Te invitaron a «{group_name}»",
}

DESCRIPTIONS = {
    Language.JAPANESE: "名前を入力するだけで参加できます。アプリも登録も不要です。",
    Language.ENGLISH: "Join the chat with just your name. No app or account needed.",
    Language.SIMPLIFIED_CHINESE: "填写昵称即可加入聊天，无需安装 App 或注册。",
    Language.TRADITIONAL_CHINESE: "輸入名稱即可加入聊天，不必安裝 App 或註冊帳號。",
    Language.KOREAN: "이름만 입력하면 참여할 수 있습니다. 앱도 계정도 필요 없습니다.",
    Language.SPANISH: "Únete al chat solo con tu nombre. No necesitas app ni cuenta.",
}

LOOKUP_EXCEPTIONS: tuple[type[Exception], ...] = (
    ApiError,
    ValueError,
    DBAPIError,
    *OUTAGE_EXCEPTIONS,
)


async def render_invite_tags(
    db: DatabaseSession, settings: Settings, token: str, language: Language
) -> str:
    """Return no tags for an invalid invite or during an outage: the web client explains both."""
    try:
        preview = await preview_invite(db, settings, check_storable(token))
    except LOOKUP_EXCEPTIONS:
        return ""
    return render_template(
        "link_preview.jinja",
        title=TITLES[language].format(group_name=preview.group_name),
        description=DESCRIPTIONS[language],
        public_url=settings.public_url,
    )
