from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from engawa.input_limits import LIMITS
from engawa.schemas import Counter, Schema
from engawa.search.folding import fold_search_text
from engawa.text import Storable, Trimmed


def fold_search_term(term: str) -> str:
    """Check the length after folding, which turns the two characters of "ｶﾞ" into one."""
    folded_term = fold_search_text(term)
    if len(folded_term) < LIMITS.search_query_min_length:
        raise ValueError(f"query has fewer than {LIMITS.search_query_min_length} characters")
    return folded_term


SearchTerm = Annotated[
    str,
    StringConstraints(max_length=LIMITS.search_query_length),
    Trimmed,
    Storable,
    AfterValidator(fold_search_term),
]


class SearchQuery(Schema):
    q: SearchTerm
    before_sequence: Counter | None = None
    limit: int = Field(default=30, ge=1, le=100)
