from tests.access.rule_types import Audience, OwnerRequest, Rule
from tests.support.images import upload_image


def build_image_request(objects):
    image_id = upload_image(objects.student.client, purpose="chat")["id"]
    return OwnerRequest(objects.student, [image_id, "full"])


RULES = {
    "POST /media": Rule(Audience.USER),
    "GET /media/{image_id}": Rule(Audience.USER, build_image_request),
    "GET /media/{image_id}/{variant}": Rule(Audience.ANYONE),
    "GET /private-media/{image_id}/{variant}": Rule(Audience.USER, build_image_request),
}
