"""The mail that carries a sign-in code. The subject has it too, so a notification shows it."""

from datetime import timedelta

from babel import Locale
from babel.dates import format_timedelta

from engawa.languages import Language
from engawa.mail.mailer import Mail

SUBJECTS = {
    Language.JAPANESE: "Engawaの確認コード：{code}",
    Language.ENGLISH: "{code} is your Engawa sign-in code",
    Language.SIMPLIFIED_CHINESE: "Engawa 登录验证码：{code}",
    Language.TRADITIONAL_CHINESE: "Engawa 登入驗證碼：{code}",
    Language.KOREAN: "Engawa 로그인 인증 코드: {code}",
    Language.SPANISH: "{code} es tu código para iniciar sesión en Engawa",
}

BODIES = {
    Language.JAPANESE: (
        "Engawaのログイン画面で、次のコードを入力してください。\n\n{code}\n\n"
        "コードの有効期限は{lifetime}です。ほかの人には教えないでください。\n"
        "お心当たりがない場合は、このメールを破棄してください。\n"
    ),
    Language.ENGLISH: (
        "Enter this code on the Engawa sign-in page:\n\n{code}\n\n"
        "It is valid for {lifetime}. Don’t share it with anyone.\n"
        "If you didn’t ask for a code, you can ignore this email.\n"
    ),
    Language.SIMPLIFIED_CHINESE: (
        "请在 Engawa 登录页面输入以下验证码：\n\n{code}\n\n"
        "验证码 {lifetime}内有效，请勿告知他人。\n"
        "如非本人操作，请忽略此邮件。\n"
    ),
    Language.TRADITIONAL_CHINESE: (
        "請在 Engawa 登入頁面輸入以下驗證碼：\n\n{code}\n\n"
        "驗證碼在 {lifetime}內有效，請勿提供給他人。\n"
        "如果這不是你本人的操作，請忽略這封電子郵件。\n"
    ),
    Language.KOREAN: (
        "Engawa 로그인 화면에 아래 코드를 입력해 주세요.\n\n{code}\n\n"
        "코드는 {lifetime} 동안 유효합니다. 다른 사람에게 알려 주지 마세요.\n"
        "코드를 요청한 적이 없다면 이 메일은 무시하셔도 됩니다.\n"
    ),
    Language.SPANISH: (
        "Escribe este código en la página de inicio de sesión de Engawa:\n\n{code}\n\n"
        "Es válido durante {lifetime}. No lo compartas con nadie.\n"
        "Si no pediste un código, puedes ignorar este correo.\n"
    ),
}


def build_code_mail(email: str, code: str, lifetime: timedelta, language: Language) -> Mail:
    lifetime_text = format_timedelta(lifetime, locale=Locale.parse(language, sep="-"))
    return Mail(
        recipient=email,
        subject=SUBJECTS[language].format(code=code),
        text=BODIES[language].format(code=code, lifetime=lifetime_text),
    )
