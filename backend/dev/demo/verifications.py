"""Specimen documents for the verification queue."""

from datetime import datetime, timedelta

from PIL import Image, ImageDraw
from sqlalchemy.orm import Session, sessionmaker

from dev.demo.providers import get_demo_provider
from dev.demo.users import get_demo_user
from harbour_jam.gateways.container import Gateways
from harbour_jam.media.variants import ImageVariant, encode_variant
from harbour_jam.verification.models import DocumentType, RejectionReason
from harbour_jam.verification.review import decide_submission
from harbour_jam.verification.submissions import submit_document

# Each entry is (handle, document type, name on the document, hours ago).
SUBMISSIONS = (
    ("carmenleung", DocumentType.IDENTITY_CARD, "LEUNG, Ka Man Carmen", 400),
    ("block9", DocumentType.BUSINESS_REGISTRATION, "Block 9 Studios Limited", 300),
    ("noracheung", DocumentType.PASSPORT, "CHAN, Tai Man", 70),
    ("chloeyeung", DocumentType.IDENTITY_CARD, "YEUNG, Hoi Lam Chloe", 26),
    ("westwind", DocumentType.BUSINESS_REGISTRATION, "Westwind Band Room Limited", 15),
    ("calvinso", DocumentType.PASSPORT, "SO, Ka Long Calvin", 2),
)
# None approves. The other submissions stay pending.
DECISIONS = {"carmenleung": None, "block9": None, "noracheung": RejectionReason.NAME_MISMATCH}


def seed_verifications(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    with session_factory.begin() as session:
        for handle, document_type, name, hours_ago in SUBMISSIONS:
            provider = get_demo_provider(session, handle)
            submission = submit_document(
                session,
                gateways.storage,
                provider_id=provider.id,
                document_type=document_type,
                content=_draw_specimen(document_type, name),
                now=now - timedelta(hours=hours_ago),
            )
            if handle in DECISIONS:
                decide_submission(
                    session,
                    submission_id=submission.id,
                    admin_id=get_demo_user(session, "mandylau").id,
                    rejection_reason=DECISIONS[handle],
                    now=submission.created_at + timedelta(hours=3),
                )


def _draw_specimen(document_type: DocumentType, name: str) -> bytes:
    image = Image.new("RGB", (1000, 630), "#e9eef2")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 1000, 120), "#33506b")
    canvas.text((50, 36), document_type.replace("_", " ").upper(), "white", font_size=44)
    canvas.rounded_rectangle((50, 170, 300, 480), 16, "#c3ced8")
    canvas.ellipse((120, 230, 230, 340), "#8496a6")
    canvas.pieslice((75, 360, 275, 600), 180, 360, "#8496a6")
    fields = {"Name": name, "Number": "X000000(0)", "Issued by": "Demo data"}
    for index, (label, value) in enumerate(fields.items()):
        canvas.text((350, 175 + index * 110), label, "#5b6b79", font_size=24)
        canvas.text((350, 207 + index * 110), value, "#14202b", font_size=40)
    canvas.text((500, 555), "SPECIMEN", "#b0525e", font_size=64, anchor="mm")
    return encode_variant(image, ImageVariant.FULL)
