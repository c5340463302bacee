import zxingcpp
from PIL.Image import Image

_FORMATS = zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.QRCode)


def contains_qr_code(image: Image) -> bool:
    return zxingcpp.read_barcode(image.convert("L"), formats=_FORMATS) is not None
