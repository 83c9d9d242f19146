from obstore.store import LocalStore, ObjectStore, S3Store

from engawa.settings import Settings


def create_media_store(settings: Settings) -> ObjectStore:
    if settings.media_location.startswith("s3://"):
        return S3Store.from_url(settings.media_location)
    return LocalStore(settings.media_location, mkdir=True)
