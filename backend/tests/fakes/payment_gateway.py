"""A card processor that enforces what real ones do. It declines cards ending in 0002.

Tokens have the form `card:BRAND:LAST4:NONCE` or `wallet:BRAND:LAST4:NONCE`.
"""

import re
from collections import deque
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import Enum, auto
from threading import Lock
from typing import TypeVar, cast
from uuid import uuid4

from harbour_jam.gateways.payments import (
    GatewayDeclinedError,
    GatewayTimeoutError,
    ProcessorAuthorization,
    ProcessorCard,
)

SOURCE_PATTERN = re.compile(r"(?P<kind>card|wallet|saved):(?P<brand>\w+):(?P<last4>\d{4}):[\w-]+")

Result = TypeVar("Result")


class Fault(Enum):
    TIMEOUT_BEFORE_ACTING = auto()
    TIMEOUT_AFTER_ACTING = auto()
    DECLINE = auto()


@dataclass(kw_only=True)
class FakeAuthorization:
    amount_hkd: int
    expires_at: datetime
    is_voided: bool = False
    captured_hkd: int = 0
    refunded_hkd: int = 0

    def is_live(self, now: datetime) -> bool:
        return not self.is_voided and not self.captured_hkd and now < self.expires_at


@dataclass
class ProcessorState:
    authorizations: dict[str, FakeAuthorization] = field(default_factory=dict)
    used_tokens: set[str] = field(default_factory=set)
    outcomes_by_key: dict[str, object] = field(default_factory=dict)


class FakePaymentGateway:
    def __init__(
        self,
        get_current_time: Callable[[], datetime],
        *,
        authorization_lifetime: timedelta = timedelta(days=7),
    ) -> None:
        self.authorization_lifetime = authorization_lifetime
        self.declined_last4s = {"0002"}
        # Each call consumes the first entry. None lets that call through.
        self.faults: deque[Fault | None] = deque()
        self.state = ProcessorState()
        self._get_current_time = get_current_time
        self._lock = Lock()

    def list_live_amounts_hkd(self) -> list[int]:
        now = self._get_current_time()
        authorizations = self.state.authorizations.values()
        return [entry.amount_hkd for entry in authorizations if entry.is_live(now)]

    def get_charged_hkd(self) -> int:
        authorizations = self.state.authorizations.values()
        return sum(entry.captured_hkd - entry.refunded_hkd for entry in authorizations)

    def authorize(
        self, *, source: str, amount_hkd: int, idempotency_key: str
    ) -> ProcessorAuthorization:
        def apply_authorization(state: ProcessorState) -> ProcessorAuthorization:
            last4 = _consume_source(state, source)["last4"]
            if last4 in self.declined_last4s or amount_hkd <= 0:
                raise GatewayDeclinedError(f"last4={last4} cannot pay amount_hkd={amount_hkd}")
            authorization_id = f"authorization:{uuid4()}"
            expires_at = self._get_current_time() + self.authorization_lifetime
            state.authorizations[authorization_id] = FakeAuthorization(
                amount_hkd=amount_hkd, expires_at=expires_at
            )
            return ProcessorAuthorization(id=authorization_id, expires_at=expires_at)

        return self._run_once(idempotency_key, apply_authorization)

    def capture(self, *, authorization_id: str, amount_hkd: int, idempotency_key: str) -> None:
        def apply_capture(state: ProcessorState) -> None:
            authorization = state.authorizations[authorization_id]
            is_live = authorization.is_live(self._get_current_time())
            if not is_live or not 0 < amount_hkd <= authorization.amount_hkd:
                raise GatewayDeclinedError(f"cannot capture {amount_hkd} from {authorization}")
            authorization.captured_hkd = amount_hkd

        self._run_once(idempotency_key, apply_capture)

    def void(self, *, authorization_id: str, idempotency_key: str) -> None:
        def apply_void(state: ProcessorState) -> None:
            authorization = state.authorizations[authorization_id]
            if authorization.captured_hkd:
                raise GatewayDeclinedError(f"cannot void {authorization}")
            authorization.is_voided = True

        self._run_once(idempotency_key, apply_void)

    def refund(self, *, authorization_id: str, amount_hkd: int, idempotency_key: str) -> None:
        def apply_refund(state: ProcessorState) -> None:
            authorization = state.authorizations[authorization_id]
            if not 0 < amount_hkd <= authorization.captured_hkd - authorization.refunded_hkd:
                raise GatewayDeclinedError(f"cannot refund {amount_hkd} from {authorization}")
            authorization.refunded_hkd += amount_hkd

        self._run_once(idempotency_key, apply_refund)

    def save_card(self, *, token: str, idempotency_key: str) -> ProcessorCard:
        def apply_save(state: ProcessorState) -> ProcessorCard:
            brand, last4 = _consume_source(state, token).group("brand", "last4")
            return ProcessorCard(id=f"saved:{brand}:{last4}:{uuid4()}", brand=brand, last4=last4)

        return self._run_once(idempotency_key, apply_save)

    @contextmanager
    def open_state(self) -> Iterator[ProcessorState]:
        """Give exclusive access to the state."""
        with self._lock:
            yield self.state

    def _run_once(self, idempotency_key: str, action: Callable[[ProcessorState], Result]) -> Result:
        fault = self.faults.popleft() if self.faults else None
        if fault is Fault.TIMEOUT_BEFORE_ACTING:
            raise GatewayTimeoutError
        with self.open_state() as state:
            if idempotency_key not in state.outcomes_by_key:
                try:
                    if fault is Fault.DECLINE:
                        raise GatewayDeclinedError(f"fault={fault}")
                    state.outcomes_by_key[idempotency_key] = action(state)
                except GatewayDeclinedError as error:
                    state.outcomes_by_key[idempotency_key] = error
            outcome = state.outcomes_by_key[idempotency_key]
        if fault is Fault.TIMEOUT_AFTER_ACTING:
            raise GatewayTimeoutError
        if isinstance(outcome, GatewayDeclinedError):
            raise outcome
        return cast("Result", outcome)


def _consume_source(state: ProcessorState, source: str) -> re.Match[str]:
    fields = SOURCE_PATTERN.fullmatch(source)
    if fields is None or source in state.used_tokens:
        raise GatewayDeclinedError("source is malformed or is a token that was already used")
    if fields["kind"] != "saved":
        state.used_tokens.add(source)
    return fields
