from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from harbour_jam.gateways.storage import FileStorage
from harbour_jam.media.models import MediaImage
from harbour_jam.media.variants import ImageVariant, get_storage_key


def delete_image(session: Session, storage: FileStorage, *, image_id: UUID) -> None:
    delete_matching_images(session, storage, MediaImage.id == image_id)


def erase_user_images(session: Session, storage: FileStorage, *, user_id: UUID) -> None:
    delete_matching_images(session, storage, MediaImage.owner_id == user_id)


def delete_matching_images(
    session: Session, storage: FileStorage, condition: ColumnElement[bool]
) -> None:
    """Delete rows and files. Call it last in a transaction: a rollback restores no file."""
    image_ids = session.scalars(delete(MediaImage).where(condition).returning(MediaImage.id)).all()
    for image_id in image_ids:
        for variant in ImageVariant:
            storage.delete_file(get_storage_key(image_id, variant))
