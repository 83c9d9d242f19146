from emoji import EMOJI_DATA, STATUS


def remove_variation_selectors(text: str) -> str:
    return text.replace("\ufe0e", "").replace("\ufe0f", "")


QUALIFIED_FORMS = {
    remove_variation_selectors(emoji): emoji
    for emoji, properties in EMOJI_DATA.items()
    if properties["status"] == STATUS["fully_qualified"]
}


def normalize_emoji(text: str) -> str:
    """Return the fully qualified form, which every platform draws as an emoji."""
    emoji = QUALIFIED_FORMS.get(remove_variation_selectors(text))
    if emoji is None:
        raise ValueError("text is not exactly one emoji")
    return emoji
