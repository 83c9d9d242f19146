from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request, Response

from engawa.auth.dependencies import CurrentCaller
from engawa.dependencies import Context, Database
from engawa.groups.dependencies import CurrentProfile
from engawa.groups.membership import get_active_profile, get_member_profile
from engawa.guests.file_access import FileReaderId
from engawa.media import avatars, listing, uploads
from engawa.media.access import build_file_not_found_error, check_file_access
from engawa.media.receiving import OPENAPI_FILE_BODY, receive_file
from engawa.media.responses import build_file_response
from engawa.media.schemas import AttachmentData, MediaPage, MediaQuery
from engawa.profiles.schemas import OwnProfileData

router = APIRouter(tags=["media"])


@router.post("/media", openapi_extra=OPENAPI_FILE_BODY)
async def upload_media(
    db: Database,
    context: Context,
    caller: CurrentCaller,
    request: Request,
    group_id: Annotated[UUID, Query(alias="groupId")],
) -> AttachmentData:
    profile = await get_member_profile(db, group_id, caller.principal_id)
    # A slow upload must not occupy a pooled connection.
    await db.close()
    async with receive_file(context, request, profile) as file:
        attachment = await uploads.create_attachment(context, profile, file)
    return AttachmentData.model_validate(attachment)


@router.get("/media/{group_id}/{file_name}", response_class=Response)
@router.head("/media/{group_id}/{file_name}", include_in_schema=False)
async def get_media_file(
    db: Database,
    context: Context,
    reader_id: FileReaderId,
    request: Request,
    group_id: UUID,
    file_name: Annotated[str, Path(pattern=r"^[a-z0-9.]+$")],
    is_download: Annotated[bool, Query(alias="download")] = False,
) -> Response:
    storage_path = f"{group_id}/{file_name}"
    await check_file_access(db, reader_id, storage_path)
    await db.close()
    store = context.adapters.media_store
    try:
        return await build_file_response(store, request, storage_path, is_download)
    except FileNotFoundError as error:
        raise build_file_not_found_error(storage_path) from error


@router.get("/groups/{group_id}/media")
async def list_media(
    db: Database, profile: CurrentProfile, query: Annotated[MediaQuery, Query()]
) -> MediaPage:
    return await listing.list_media(db, profile, query)


@router.put("/groups/{group_id}/profile/avatar", openapi_extra=OPENAPI_FILE_BODY)
async def upload_avatar(
    db: Database, context: Context, caller: CurrentCaller, request: Request, group_id: UUID
) -> OwnProfileData:
    profile = await get_active_profile(db, group_id, caller.principal_id)
    await db.close()
    async with receive_file(context, request, profile) as file:
        return OwnProfileData.model_validate(await avatars.set_avatar(context, profile, file))


@router.delete("/groups/{group_id}/profile/avatar")
async def delete_avatar(db: Database, caller: CurrentCaller, group_id: UUID) -> OwnProfileData:
    profile = await avatars.replace_avatar_path(db, group_id, caller.principal_id, None)
    await db.commit()
    return OwnProfileData.model_validate(profile)
