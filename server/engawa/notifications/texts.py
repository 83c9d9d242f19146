"""The text of notifications in each language. User text is passed only as a format argument."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

import regex
from babel import Locale
from babel.dates import format_skeleton, format_time, get_timezone_gmt

from engawa.languages import Language

# APNs and FCM refuse a payload above 4 KB.
MAX_PREVIEW_LENGTH = 200


@dataclass(frozen=True)
class PushTexts:
    message: str
    photo: str
    video: str
    new_meeting: str
    changed_meeting: str
    meeting_reminder: str
    meeting_time: str
    incoming_call: str
    missed_call: str


TEXTS_BY_LANGUAGE = {
    Language.JAPANESE: PushTexts(
        message="{name}：{text}",
        photo="{name}さんが写真を送信しました",
        video="{name}さんが動画を送信しました",
        new_meeting="次の集まりが決まりました：{title}\n{time}",
        changed_meeting="集まりの予定が変更されました：{title}\n{time}",
        meeting_reminder="集まりが近づいています：{title}\n{time}",
        meeting_time="{date} {time}（{offset}）",
        incoming_call="{name}さんから着信中",
        missed_call="{name}さんからの不在着信",
    ),
    Language.ENGLISH: PushTexts(
        message="{name}: {text}",
        photo="{name} sent a photo",
        video="{name} sent a video",
        new_meeting="New meeting: {title}\n{time}",
        changed_meeting="Meeting updated: {title}\n{time}",
        meeting_reminder="Coming up: {title}\n{time}",
        meeting_time="{date} at {time} ({offset})",
        incoming_call="{name} is calling",
        missed_call="Missed call from {name}",
    ),
    Language.SIMPLIFIED_CHINESE: PushTexts(
        message="{name}：{text}",
        photo="{name} 发送了照片",
        video="{name} 发送了视频",
        new_meeting="新的聚会：{title}\n{time}",
        changed_meeting="聚会安排已更新：{title}\n{time}",
        meeting_reminder="聚会提醒：{title}\n{time}",
        meeting_time="{date} {time}（{offset}）",
        incoming_call="{name} 邀请你语音通话",
        missed_call="来自 {name} 的未接来电",
    ),
    Language.TRADITIONAL_CHINESE: PushTexts(
        message="{name}：{text}",
        photo="{name} 傳送了照片",
        video="{name} 傳送了影片",
        new_meeting="新的聚會：{title}\n{time}",
        changed_meeting="聚會資訊已更新：{title}\n{time}",
        meeting_reminder="聚會提醒：{title}\n{time}",
        meeting_time="{date} {time}（{offset}）",
        incoming_call="{name} 來電",
        missed_call="來自 {name} 的未接來電",
    ),
    Language.KOREAN: PushTexts(
        message="{name}: {text}",
        photo="{name} 님이 사진을 보냈습니다",
        video="{name} 님이 동영상을 보냈습니다",
        new_meeting="새 모임: {title}\n{time}",
        changed_meeting="모임 일정 변경: {title}\n{time}",
        meeting_reminder="다가오는 모임: {title}\n{time}",
        meeting_time="{date} {time} ({offset})",
        incoming_call="{name} 님에게서 전화가 왔습니다",
        missed_call="{name} 님의 부재중 전화",
    ),
    Language.SPANISH: PushTexts(
        message="{name}: {text}",
        photo="{name} envió una foto",
        video="{name} envió un video",
        new_meeting="Nueva reunión: {title}\n{time}",
        changed_meeting="Reunión actualizada: {title}\n{time}",
        meeting_reminder="Recordatorio: {title}\n{time}",
        meeting_time="{date}, {time} ({offset})",
        incoming_call="{name} te está llamando",
        missed_call="Llamada perdida de {name}",
    ),
}


def format_meeting_time(time: datetime, time_zone: str, language: Language) -> str:
    """Include the offset, because the server does not know the recipient's time zone."""
    locale = Locale.parse(language.value, sep="-")
    local_time = time.astimezone(ZoneInfo(time_zone))
    return TEXTS_BY_LANGUAGE[language].meeting_time.format(
        date=format_skeleton("MMMEd", local_time, locale=locale),
        time=format_time(local_time, "short", locale=locale),
        offset=get_timezone_gmt(local_time, locale=locale),
    )


def truncate_preview(text: str) -> str:
    if len(text) <= MAX_PREVIEW_LENGTH:
        return text
    # The slice can split the last grapheme.
    graphemes = regex.findall(r"\X", text[:MAX_PREVIEW_LENGTH])
    return "".join(graphemes[:-1]) + "…"
