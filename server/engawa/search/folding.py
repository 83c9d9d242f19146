import unicodedata

import regex

LATIN_MARKS_PATTERN = regex.compile(r"(?<=\p{Script=Latin})\p{M}+")


def fold_search_text(text: str) -> str:
    """Remove case, character width and Latin accents.

    Clients highlight matches with the same steps, in `core/src/text/searchFolding.ts`.
    """
    folded = unicodedata.normalize("NFKC", text).casefold()
    unaccented = LATIN_MARKS_PATTERN.sub("", unicodedata.normalize("NFD", folded))
    return unicodedata.normalize("NFC", unaccented)
