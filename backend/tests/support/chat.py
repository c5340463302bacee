from uuid import uuid4

from harbour_jam.auth.socket_events import SocketContext
from harbour_jam.chat.socket_handlers import MARK_READ_EVENT, SEND_MESSAGE_EVENT
from tests.support.images import request_upload


def build_send_payload(recipient_id, text=None, **fields):
    return {"clientId": str(uuid4()), "recipientId": str(recipient_id), "text": text} | fields


class ChatUser:
    """A signed-in user who calls the socket handlers directly, and the routes over HTTP."""

    def __init__(self, user, client, session_factory, gateways):
        self.id = user.id
        self.user = user
        self.client = client
        self._session_factory = session_factory
        self._gateways = gateways

    def send_text(self, recipient, text, **fields):
        payload = build_send_payload(recipient.id, text, **fields)
        return self._call_handler(SEND_MESSAGE_EVENT, payload).model_dump(mode="json")

    def send_image(self, recipient, content=None):
        """Upload content and send it whatever the verdict, as the app does."""
        body = request_upload(self.client, content, purpose="chat").json()
        image_id = body.get("id") or body["context"]["imageId"]
        return self.send_text(recipient, None, imageId=image_id)

    def mark_read(self, peer, sequence):
        self._call_handler(MARK_READ_EVENT, {"peerId": peer.id, "sequence": sequence})

    def get_thread(self, peer):
        return self._get_json(f"/threads/{peer.id}")

    def list_threads(self):
        return self._get_json("/threads")["items"]

    def get_message_page(self, peer, **parameters):
        return self._get_json(f"/threads/{peer.id}/messages", **parameters)

    def list_texts(self, peer):
        """Return the texts of the newest page, oldest first."""
        return [message["text"] for message in reversed(self.get_message_page(peer)["items"])]

    def count_unread(self):
        return self._get_json("/messages/unread-count")["count"]

    def list_events(self, event_name):
        return self._gateways.realtime.list_payloads(event_name, user_id=self.id)

    def _get_json(self, path, **parameters):
        return self.client.get(path, params=parameters).raise_for_status().json()

    def _call_handler(self, event, payload):
        context = SocketContext(
            user=self.user,
            session_factory=self._session_factory,
            gateways=self._gateways,
            now=self._gateways.get_current_time(),
        )
        return event.handler(context, event.payload_model.model_validate(payload))
