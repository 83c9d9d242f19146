"""Limits that the clients enforce too. `openapi.json` exports them as `x-limits`."""

from engawa.schemas import Schema


class InputLimits(Schema):
    """Lengths count Unicode code points."""

    group_name_length: int = 50
    group_description_length: int = 300
    display_name_length: int = 30
    message_body_length: int = 4000
    attachment_count: int = 10
    edit_window_seconds: int = 24 * 60 * 60
    receipt_batch_size: int = 200
    search_query_min_length: int = 2
    search_query_length: int = 100
    meeting_title_length: int = 100
    meeting_place_length: int = 200
    meeting_note_length: int = 1000
    report_detail_length: int = 1000
    photo_long_side: int = 2048
    photo_bytes: int = 25 * 1024 * 1024
    video_bytes: int = 100 * 1024 * 1024
    video_seconds: int = 180


LIMITS = InputLimits()
