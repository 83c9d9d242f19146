"""Identifies a browser by its device keys. Of several keys, the first has priority."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

import ua_parser
from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from engawa.database import DatabaseSession
from engawa.guests.models import ConvertedDevice, DeviceKeyAlias, Guest, GuestDevice

# Bounds the time spent in the parser's regular expressions.
MAX_USER_AGENT_LENGTH = 512


@dataclass(frozen=True)
class Browser:
    # The cookie's key precedes the key from `localStorage`.
    device_keys: list[str]
    user_agent: str


def list_device_keys(*candidates: str | None) -> list[str]:
    return [key for key in dict.fromkeys(candidates) if key]


def hash_secret(secret: str) -> bytes:
    """Hash a device key or a transfer token. Both are random, so they need no salt."""
    return hashlib.sha256(secret.encode()).digest()


async def resolve_key_hash(db: DatabaseSession, device_key: str) -> bytes:
    """Return the hash under which the browser's devices are stored."""
    key_hash = hash_secret(device_key)
    alias = await db.get(DeviceKeyAlias, key_hash)
    return alias.key_hash if alias else key_hash


async def list_key_hashes(db: DatabaseSession, *device_keys: str | None) -> list[bytes]:
    """List every hash that can identify the browser, in order of precedence."""
    key_hashes = []
    for device_key in list_device_keys(*device_keys):
        key_hashes += [hash_secret(device_key), await resolve_key_hash(db, device_key)]
    return key_hashes


async def find_device(
    db: DatabaseSession, group_id: UUID, *device_keys: str | None
) -> GuestDevice | None:
    key_hashes = await list_key_hashes(db, *device_keys)
    devices = await db.scalars(
        select(GuestDevice).where(
            GuestDevice.group_id == group_id, GuestDevice.key_hash.in_(key_hashes)
        )
    )
    return min(devices, key=lambda device: key_hashes.index(device.key_hash), default=None)


async def link_device(db: DatabaseSession, guest: Guest, browser: Browser) -> None:
    """Link the browser to `guest`, replacing its link to another guest in that group."""
    if previous_device := await find_device(db, guest.group_id, *browser.device_keys):
        key_hash = previous_device.key_hash
        await db.delete(previous_device)
        await db.flush()
    else:
        key_hash = await resolve_key_hash(db, browser.device_keys[0])
    user_agent = browser.user_agent[:MAX_USER_AGENT_LENGTH]
    application = ua_parser.parse_user_agent(user_agent)
    system = ua_parser.parse_os(user_agent)
    db.add(
        GuestDevice(
            guest_id=guest.id,
            group_id=guest.group_id,
            key_hash=key_hash,
            browser_name=application.family if application else None,
            system_name=system.family if system else None,
        )
    )
    await db.flush()


async def record_aliases(db: DatabaseSession, browser: Browser) -> None:
    """Make each of the browser's keys restore its guests alone, in all its groups."""
    cookie_key, *other_keys = browser.device_keys
    for device_key in other_keys:
        statement = insert(DeviceKeyAlias).values(
            alias_hash=hash_secret(device_key), key_hash=await resolve_key_hash(db, cookie_key)
        )
        await db.execute(statement.on_conflict_do_nothing())


async def delete_orphaned_aliases(db: DatabaseSession) -> None:
    await db.execute(
        delete(DeviceKeyAlias).where(
            ~exists().where(GuestDevice.key_hash == DeviceKeyAlias.key_hash),
            ~exists().where(ConvertedDevice.key_hash == DeviceKeyAlias.key_hash),
        )
    )
