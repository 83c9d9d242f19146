"""Chooses a language from an `Accept-Language` header."""

import re

from engawa.languages import Language

LANGUAGE_RANGE_PATTERN = re.compile(r"([a-z][a-z0-9-]*)(?:\s*;\s*q=([01](?:\.[0-9]*)?))?")
TRADITIONAL_CHINESE_SUBTAGS = {"hant", "tw", "hk", "mo"}


def match_language(tag: str) -> Language | None:
    primary_subtag, *subtags = tag.split("-")
    if primary_subtag != "zh":
        return next((language for language in Language if language == primary_subtag), None)
    # The script takes precedence over the region: zh-Hans-HK is Simplified.
    if "hans" not in subtags and TRADITIONAL_CHINESE_SUBTAGS.intersection(subtags):
        return Language.TRADITIONAL_CHINESE
    return Language.SIMPLIFIED_CHINESE


def negotiate_language(accept_language: str) -> Language:
    """Return the supported language with the highest weight, or English."""
    best_language, best_weight = Language.ENGLISH, 0.0
    for tag, weight_text in LANGUAGE_RANGE_PATTERN.findall(accept_language.lower()):
        language, weight = match_language(tag), float(weight_text or 1)
        if language and weight > best_weight:
            best_language, best_weight = language, weight
    return best_language
