from io import BytesIO

import zxingcpp
from PIL import Image


def encode_image(image=None, image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "teal")).save(output, image_format, **save_options)
    return output.getvalue()


def encode_qr_code(text):
    barcode = zxingcpp.create_barcode(text, zxingcpp.BarcodeFormat.QRCode)
    return encode_image(Image.fromarray(barcode.to_image(scale=6)))


def request_upload(client, content=None, *, purpose="public"):
    file = ("photo.jpg", encode_image() if content is None else content, "image/jpeg")
    return client.post("/media", params={"purpose": purpose}, files={"file": file})


def upload_image(client, content=None, *, purpose="public"):
    return request_upload(client, content, purpose=purpose).raise_for_status().json()


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).raise_for_status().content))
