from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from harbour_jam.core.schemas import ApiModel
from harbour_jam.core.types import constrain_text

ProcessorToken = Annotated[str, constrain_text(min_length=1, max_length=8000)]


class CardMethod(ApiModel):
    type: Literal["card"]
    card_id: UUID


class WalletMethod(ApiModel):
    type: Literal["wallet"]
    token: ProcessorToken


PaymentMethod = Annotated[CardMethod | WalletMethod, Field(discriminator="type")]


class SaveCardRequest(ApiModel):
    token: ProcessorToken


class CardResponse(ApiModel):
    id: UUID
    brand: str
    last4: str
    is_default: bool
