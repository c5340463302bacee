from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

IRREGULAR_JSON_NAMES = {"starts_at": "start", "ends_at": "end"}


def get_json_name(field_name: str) -> str:
    """Return the JSON name of a field: price_hkd is priceHKD, and starts_at is start."""
    return IRREGULAR_JSON_NAMES.get(field_name) or to_camel(field_name).replace("Hkd", "HKD")


class ApiModel(BaseModel):
    """The base of every request and response body."""

    model_config = ConfigDict(
        alias_generator=get_json_name,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )
