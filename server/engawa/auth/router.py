from fastapi import APIRouter

from engawa.auth import codes, sessions
from engawa.auth.dependencies import CurrentCaller, TokenStrategy
from engawa.auth.models import DeviceSession
from engawa.auth.schemas import (
    AuthorizationData,
    SessionCreate,
    SessionData,
    SignInCodeCreate,
    SignInCodeVerification,
)
from engawa.dependencies import ClientAddress, Context, Database
from engawa.mail.mailer import SEND_MAIL
from engawa.users.service import get_or_create_user, serialize_user

router = APIRouter(tags=["auth"])


@router.post("/auth/codes", status_code=204)
async def request_sign_in_code(
    db: Database, context: Context, address: ClientAddress, body: SignInCodeCreate
) -> None:
    await context.rate_limiter.count_request(context.settings.sign_in_rate, f"sign-in:{address}")
    mail = await codes.create_code(db, context.settings, body)
    # Published before the commit, so that a failure is reported and counts toward no limit.
    await context.adapters.job_queue.enqueue_job(SEND_MAIL, mail)
    await db.commit()


@router.post("/auth/codes/verify")
async def verify_sign_in_code(
    db: Database, context: Context, body: SignInCodeVerification
) -> AuthorizationData:
    redirect_url = await codes.verify_code(db, context.settings, body)
    await db.commit()
    return AuthorizationData(redirect_url=redirect_url)


@router.post("/auth/session")
async def create_session(
    db: Database, context: Context, strategy: TokenStrategy, body: SessionCreate
) -> SessionData:
    verifier = context.adapters.credential_verifier
    email = await verifier.verify_credential(db, body.code, body.code_verifier)
    user = await get_or_create_user(db, email)
    token = await strategy.write_token(user)
    await db.commit()
    return SessionData(token=token, user=serialize_user(user))


@router.delete("/auth/session", status_code=204)
async def delete_session(db: Database, caller: CurrentCaller) -> None:
    await sessions.delete_session(db, caller.session_id)
    await db.commit()


@router.delete("/auth/other-sessions", status_code=204)
async def delete_other_sessions(db: Database, caller: CurrentCaller) -> None:
    # A guest's other browsers would restore their sessions with their device keys.
    sessions.check_app_user(caller)
    await sessions.end_sessions(
        db, DeviceSession.principal_id == caller.principal_id, DeviceSession.id != caller.session_id
    )
    await db.commit()
