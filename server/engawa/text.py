"""Validation and comparison of user-written text."""

import unicodedata
from typing import Annotated

import regex
from pydantic import AfterValidator, BeforeValidator, StringConstraints

# The Unicode White_Space property. `str.strip` and JavaScript's `trim` each use another set.
WHITESPACE = (
    "\t\n\v\f\r \x85\xa0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000"
)

# U+2800 (blank Braille pattern) and U+1D159 (null notehead) are symbols that render as nothing.
INVISIBLE_CLASS = r"\p{Default_Ignorable_Code_Point}\p{Cf}\u2800\U0001D159"
INVISIBLE_PATTERN = regex.compile(f"[{INVISIBLE_CLASS}]")
VISIBLE_PATTERN = regex.compile(rf"[^{INVISIBLE_CLASS}\p{{White_Space}}\p{{Cc}}\p{{M}}]")
UNSTORABLE_PATTERN = regex.compile(r"[\x00\p{Cs}]")
SINGLE_LINE_FORBIDDEN_PATTERN = regex.compile(r"[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]")


def is_blank(text: str) -> bool:
    return VISIBLE_PATTERN.search(text) is None


def normalize_display_name(display_name: str) -> str:
    """Return the key under which display names are unique in a group."""
    folded = unicodedata.normalize("NFKC", display_name).casefold()
    visible = INVISIBLE_PATTERN.sub("", folded)
    return " ".join(unicodedata.normalize("NFKC", visible).split())


def trim_whitespace(value: object) -> object:
    return value.strip(WHITESPACE) if isinstance(value, str) else value


def check_storable(text: str) -> str:
    if UNSTORABLE_PATTERN.search(text):
        raise ValueError("text contains a NUL or a lone surrogate")
    return text


def check_single_line(text: str) -> str:
    if SINGLE_LINE_FORBIDDEN_PATTERN.search(text):
        raise ValueError("text contains a control or bidirectional override character")
    return check_storable(text)


def check_not_blank(text: str) -> str:
    if is_blank(text):
        raise ValueError("text has no visible character")
    return text


def convert_blank_to_none(text: str | None) -> str | None:
    return None if text is None or is_blank(text) else text


# Order in a field: Annotated[str, StringConstraints(max_length=...), Trimmed, SingleLine, NotBlank]
Trimmed = BeforeValidator(trim_whitespace)
Storable = AfterValidator(check_storable)
SingleLine = AfterValidator(check_single_line)
NotBlank = AfterValidator(check_not_blank)
BlankAsNone = AfterValidator(convert_blank_to_none)

# A token, key or code that a client sends back to the server.
OpaqueText = Annotated[str, StringConstraints(min_length=1, max_length=512), Trimmed, Storable]
