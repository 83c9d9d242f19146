from engawa.settings import Settings


async def load_demo_data(settings: Settings) -> None:
    pass
