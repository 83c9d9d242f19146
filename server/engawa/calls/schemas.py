from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from engawa.calls.models import CallState
from engawa.profiles.schemas import ProfileData
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Page, Schema
from engawa.text import Storable


class CallData(Schema):
    """A call as one device sees it."""

    id: UUID
    state: CallState
    version: int = Field(description="Increases with each change of state.")
    group_id: UUID
    group_name: str
    peer: ProfileData = Field(description="The other person's profile in the group.")
    is_outgoing: bool = Field(description="The outgoing side sends the SDP offers.")
    is_busy: bool = Field(description="Declined because the callee was in another call.")
    is_on_another_device: bool = Field(
        description="Another device of the same user started or answered the call."
    )
    started_at: datetime
    ring_expires_at: datetime | None = Field(description="Set while the call is ringing.")
    connected_at: datetime | None
    ended_at: datetime | None


class CallPage(Page[CallData]):
    pass


class CurrentCallData(Schema):
    call: CallData | None


class CallInvite(Schema):
    callee_profile_id: UUID


class CallReference(Schema):
    call_id: UUID


class CallEnd(CallReference):
    is_failed: bool = Field(default=False, description="The audio connection failed.")


class SessionDescription(Schema):
    type: Literal["offer", "answer"]
    sdp: Annotated[str, StringConstraints(max_length=32_768), Storable]


class IceCandidate(Schema):
    candidate: Annotated[str, StringConstraints(max_length=1024), Storable]
    sdp_mid: Annotated[str, StringConstraints(max_length=64), Storable] | None = None
    sdp_m_line_index: Annotated[int, Field(ge=0, le=65_535)] | None = None


class CallSignal(CallReference):
    """Has either `description` or `candidate`."""

    description: SessionDescription | None = None
    candidate: IceCandidate | None = None

    @model_validator(mode="after")
    def check_single_content(self) -> Self:
        if (self.description is None) == (self.candidate is None):
            raise ValueError("exactly one of description and candidate is required")
        return self


class IceServerData(Schema):
    urls: list[str]
    username: str | None
    credential: str | None


class IceConfigurationData(Schema):
    ice_servers: list[IceServerData]


CALL_INVITE = ServerEvent("call:invite", CallData)
CALL_ANSWER = ServerEvent("call:answer", CallData)
CALL_DECLINE = ServerEvent("call:decline", CallData)
CALL_END = ServerEvent("call:end", CallData)
CALL_SIGNAL = ServerEvent("call:signal", CallSignal)
CALL_HEARTBEAT = ServerEvent("call:heartbeat", CallReference)
