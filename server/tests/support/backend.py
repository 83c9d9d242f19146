"""The server under test, with factories for its users, groups and guests."""

from uuid import uuid4

from engawa.auth.sessions import create_user_token
from engawa.users.service import get_or_create_user
from tests.support.clients import Client, read_json


class Backend:
    def __init__(self, app):
        self.app = app
        self.context = app.state.context
        self.settings = self.context.settings
        self.adapters = self.context.adapters
        self.url = self.settings.public_url
        self.clients = []

    def create_client(self):
        client = Client(self.url)
        self.clients.append(client)
        return client

    async def execute_statement(self, statement):
        async with self.context.open_database() as db:
            result = await db.execute(statement)
            await db.commit()
            return result

    async def run_jobs(self):
        await self.context.flush_batches()
        await self.adapters.job_queue.run_jobs(self.context)

    async def sign_in_user(self, email=None, is_operator=False):
        client = self.create_client()
        client.email = email or f"{uuid4().hex}@example.com"
        async with self.context.open_database() as db:
            user = await get_or_create_user(db, client.email)
            user.is_superuser = is_operator
            client.set_token(await create_user_token(db, self.settings, user.id))
            await db.commit()
        return client

    async def add_device(self, user):
        """Sign the same user in on another device."""
        client = await self.sign_in_user(user.email)
        client.profile = user.profile
        return client

    async def create_group(self, name="Go Club", display_name="Ken", email=None):
        """Return the creator's client."""
        client = await self.sign_in_user(email)
        body = {"clientId": str(uuid4()), "name": name}
        group = read_json(await client.http.post("/groups", json=body))
        await client.set_display_name(group["id"], display_name)
        return client

    async def add_member(self, inviter, display_name="Haruka", email=None):
        client = await self.sign_in_user(email)
        read_json(await client.http.post(f"/invites/{await inviter.get_invite_token()}/accept"))
        await client.set_display_name(inviter.group_id, display_name)
        return client

    async def add_guest(self, inviter, display_name="Mia"):
        client = self.create_client()
        response = await client.request_guest_join(await inviter.get_invite_token(), display_name)
        session = read_json(response)
        client.set_token(session["token"])
        client.profile = session["profile"]
        return client
