from uuid import UUID

from fastapi import APIRouter

from engawa.auth.dependencies import CurrentCaller, CurrentUser
from engawa.calls import queries, service
from engawa.calls.ice_servers import list_ice_servers
from engawa.calls.schemas import CallData, CallPage, CurrentCallData, IceConfigurationData
from engawa.dependencies import Context, Database

router = APIRouter(tags=["calls"])


@router.get("/calls/current")
async def get_current_call(db: Database, device: CurrentCaller) -> CurrentCallData:
    return CurrentCallData(call=await queries.find_current_call(db, device))


@router.get("/calls/missed")
async def list_missed_calls(db: Database, device: CurrentCaller) -> CallPage:
    return await queries.list_missed_calls(db, device)


@router.delete("/calls/missed/{call_id}", status_code=204)
async def dismiss_missed_call(db: Database, device: CurrentCaller, call_id: UUID) -> None:
    await service.dismiss_missed_call(db, device, call_id)
    await db.commit()


@router.get("/calls/ice-servers")
async def get_ice_servers(context: Context, user: CurrentUser) -> IceConfigurationData:
    return IceConfigurationData(ice_servers=list_ice_servers(context.settings, user.id))


@router.get("/calls/{call_id}")
async def get_call(db: Database, device: CurrentCaller, call_id: UUID) -> CallData:
    call = await queries.get_call(db, device.principal_id, call_id)
    return await queries.serialize_call(db, call, device.principal_id, device.session_id)
