from datetime import datetime
from uuid import UUID

from pydantic import Field

from engawa.input_limits import LIMITS
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Counter, Page, Schema


class ReceiptBatch(Schema):
    group_id: UUID
    message_ids: list[UUID] = Field(max_length=LIMITS.receipt_batch_size)


class ReceiptData(Schema):
    profile_id: UUID
    read_at: datetime


class ReceiptPage(Page[ReceiptData]):
    pass


class ReadCount(Schema):
    message_id: UUID
    read_count: int


class ReadCounts(Schema):
    group_id: UUID
    counts: list[ReadCount]


class ReadCursorUpdate(Schema):
    sequence: Counter


class ReadCursorData(Schema):
    group_id: UUID
    sequence: int


RECEIPT_READ = ServerEvent("receipt:read", ReadCounts)
READ_CURSOR_UPDATE = ServerEvent("read-cursor:update", ReadCursorData)
