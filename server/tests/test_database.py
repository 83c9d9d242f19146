from sqlalchemy import func, select

from engawa.context import AppContext

TRANSACTION_STATE = select(func.current_setting("transaction_isolation"), func.txid_current())


async def get_isolation_level(db):
    first, second = [(await db.execute(TRANSACTION_STATE)).one() for _ in range(2)]
    return first[0] if first == second else "autocommit"


async def test_autocommit_session_starts_no_transaction(backend):
    async with backend.context.open_database(is_autocommit=True) as db:
        assert await get_isolation_level(db) == "autocommit"


async def test_pooled_connection_returns_to_the_default_isolation_level(backend):
    settings = backend.settings.model_copy(update={"database_pool_size": 1})
    context = AppContext(settings, backend.adapters)
    async with context.open_database(is_autocommit=True) as db:
        await db.execute(TRANSACTION_STATE)

    async with context.open_database() as db:
        assert await get_isolation_level(db) == "read committed"

    await context.close_connections()
