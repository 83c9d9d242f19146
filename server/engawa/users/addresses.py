import unicodedata

from email_validator import EmailNotValidError, validate_email

from engawa.errors import ApiError, ErrorCode
from engawa.text import INVISIBLE_PATTERN


def normalize_email(typed_email: str) -> str:
    """Return the lower-case ASCII form of an address that was typed with an IME or pasted."""
    text = INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFKC", typed_email)).strip()
    try:
        address = validate_email(
            text, allow_display_name=True, allow_smtputf8=False, check_deliverability=False
        )
    except EmailNotValidError:
        raise ApiError(ErrorCode.EMAIL_INVALID, "email is not a valid address") from None
    return f"{address.local_part}@{address.ascii_domain}".lower()
