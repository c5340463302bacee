from uuid import UUID

from fastapi import APIRouter, Response

from harbour_jam.core.dependencies import SessionFactory
from harbour_jam.core.errors import NotFoundError
from harbour_jam.gateways.dependencies import AppGateways
from harbour_jam.media.models import MediaImage
from harbour_jam.media.variants import ImageVariant, get_storage_key

router = APIRouter(tags=["media"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("/media/{image_id}/{variant}", response_class=JpegResponse)
def get_image(
    image_id: UUID, variant: ImageVariant, session_factory: SessionFactory, gateways: AppGateways
) -> JpegResponse:
    with session_factory.begin() as session:
        if session.get(MediaImage, image_id) is None:
            raise NotFoundError(entity_name="image", entity_id=image_id)
    return JpegResponse(
        gateways.storage.read_file(get_storage_key(image_id, variant)),
        headers={"Cache-Control": "public, max-age=86400"},
    )
