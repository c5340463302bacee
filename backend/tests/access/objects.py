from functools import cached_property

from tests.support.chat import ChatUser
from tests.support.checkout import book_slot
from tests.support.times import parse_time


class OwnedObjects:
    """The users and objects that rules share. Each is created on first use."""

    def __init__(self, *, factory, create_client, session_factory, gateways, clock, run_jobs):
        self.factory = factory
        self._create_client = create_client
        self._session_factory = session_factory
        self._gateways = gateways
        self._clock = clock
        self._run_jobs = run_jobs

    def sign_in(self, user):
        return ChatUser(user, self._create_client(user), self._session_factory, self._gateways)

    @cached_property
    def student(self):
        return self.sign_in(self.factory.create_user())

    @cached_property
    def service(self):
        return self.factory.create_service()

    @cached_property
    def teacher(self):
        return self.sign_in(self.factory.get_owner(self.service))

    @cached_property
    def room(self):
        return self.factory.create_room()

    @cached_property
    def venue_owner(self):
        return self.sign_in(self.factory.get_owner(self.room))

    @cached_property
    def booking(self):
        return book_slot(self.student.client, self.service, "01-12 12:00")

    @cached_property
    def completed_booking(self):
        booking = book_slot(self.student.client, self.service, "01-08 15:00")
        self._clock.now = parse_time("01-08 17:00")
        self._run_jobs()
        return booking
