"""Pages and files for browsers, messengers and phones. None of these routes changes data."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse, JSONResponse

from engawa.dependencies import Context, Database
from engawa.pages.link_previews import render_invite_tags
from engawa.pages.negotiation import negotiate_language
from engawa.pages.templating import render_template
from engawa.pages.web_client import render_app_shell

READ_METHODS = ["GET", "HEAD"]
APP_LINK_PATHS = ["/i/*", "/t/*"]
LEGAL_DOCUMENTS = ["terms", "privacy", "support"]
LEGAL_LANGUAGES = ["ja", "en"]

router = APIRouter(include_in_schema=False)


@router.api_route("/", methods=READ_METHODS)
@router.api_route("/g/{group_id}", methods=READ_METHODS)
@router.api_route("/t/{token}", methods=READ_METHODS)
@router.api_route("/sign-in", methods=READ_METHODS)
@router.api_route("/operator", methods=READ_METHODS)
async def get_app_shell(context: Context) -> HTMLResponse:
    return await render_app_shell(context.settings.web_directory)


@router.api_route("/i/{token}", methods=READ_METHODS)
async def get_invite_page(
    db: Database, context: Context, token: str, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    language = negotiate_language(accept_language)
    tags = await render_invite_tags(db, context.settings, token, language)
    response = await render_app_shell(context.settings.web_directory, tags)
    response.headers["Vary"] = "Accept-Language"
    return response


@router.api_route("/legal/{document}/{language}", methods=READ_METHODS)
async def get_legal_page(context: Context, document: str, language: str) -> HTMLResponse:
    settings = context.settings
    if document not in LEGAL_DOCUMENTS or language not in LEGAL_LANGUAGES:
        return await render_app_shell(settings.web_directory, status=HTTPStatus.NOT_FOUND)
    html = render_template(
        f"legal/{document}.{language}.jinja",
        document=document,
        language=language,
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
    )
    return HTMLResponse(html)


@router.api_route("/.well-known/apple-app-site-association", methods=READ_METHODS)
async def get_ios_association(context: Context) -> JSONResponse:
    components = [{"/": path} for path in APP_LINK_PATHS]
    details = [
        {"appIDs": [app_id], "components": components} for app_id in context.settings.ios_app_ids
    ]
    return JSONResponse({"applinks": {"details": details}})


@router.api_route("/.well-known/assetlinks.json", methods=READ_METHODS)
async def get_android_association(context: Context) -> JSONResponse:
    settings = context.settings
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.android_package_name,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return JSONResponse([statement] if settings.android_package_name else [])
