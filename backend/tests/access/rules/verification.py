from tests.access.rule_types import Audience, OwnerRequest, Rule
from tests.support.images import encode_image


def build_document_request(objects):
    return OwnerRequest(
        objects.teacher,
        [objects.service.provider_id],
        params={"documentType": "passport"},
        files={"file": encode_image()},
    )


RULES = {
    "GET /providers/{provider_id}/verification": Rule(Audience.PROVIDER, build_document_request),
    "POST /providers/{provider_id}/verification": Rule(Audience.PROVIDER, build_document_request),
}
