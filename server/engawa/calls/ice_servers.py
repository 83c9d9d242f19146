"""STUN and TURN addresses, with credentials in coturn's `use-auth-secret` scheme."""

import base64
import hmac
from datetime import timedelta
from uuid import UUID

from engawa.calls.schemas import IceServerData
from engawa.clock import get_current_time
from engawa.settings import Settings

# An ICE restart late in a call reuses the credential that was fetched at its start.
TURN_CREDENTIAL_LIFETIME = timedelta(hours=4)


def list_ice_servers(settings: Settings, user_id: UUID) -> list[IceServerData]:
    servers = []
    if settings.stun_urls:
        servers.append(IceServerData(urls=settings.stun_urls, username=None, credential=None))
    if settings.turn_urls and settings.turn_secret:
        expires_at = get_current_time() + TURN_CREDENTIAL_LIFETIME
        # coturn applies `user-quota` to the part after the colon.
        username = f"{int(expires_at.timestamp())}:{user_id}"
        secret = settings.turn_secret.get_secret_value().encode()
        credential = base64.b64encode(hmac.digest(secret, username.encode(), "sha1")).decode()
        servers.append(
            IceServerData(urls=settings.turn_urls, username=username, credential=credential)
        )
    return servers
