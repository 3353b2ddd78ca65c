from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.client import encode_image

PHOTO = encode_image(Image.new("RGB", (1200, 900), "teal"))


def download_image(client, url):
    return Image.open(BytesIO(client.get(url)))


@pytest.fixture
def phone_photo(resident, anonymous):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S"}
    upload = resident.upload("/files", encode_image(Image.new("RGB", (400, 300)), exif=exif))
    return download_image(anonymous, upload["url"])


def test_rotated_photo_comes_out_upright(phone_photo):
    assert phone_photo.size == (300, 400)


def test_photo_loses_its_metadata(phone_photo):
    assert dict(phone_photo.getexif()) == {}


def test_photo_keeps_its_color_profile(resident, anonymous):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    photo = encode_image(Image.new("RGB", (40, 30)), icc_profile=profile)

    thumbnail = download_image(anonymous, resident.upload("/files", photo)["thumbnailUrl"])

    assert thumbnail.info["icc_profile"] == profile


@pytest.mark.parametrize("mode", ["1", "P"])
def test_thin_lines_of_a_scan_survive_downscaling(resident, anonymous, mode):
    stripes = Image.frombytes("L", (4096, 8), b"\x00\xff" * 2048 * 8).convert(mode)

    upload = resident.upload("/files", encode_image(stripes, "PNG"))

    assert download_image(anonymous, upload["url"]).getpixel((99, 2))[0] == pytest.approx(
        128, abs=5
    )


def test_16_bit_scan_keeps_its_grey_levels(resident, anonymous):
    upload = resident.upload("/files", encode_image(Image.new("I;16", (40, 30), 0x8080), "PNG"))

    assert download_image(anonymous, upload["url"]).getpixel((0, 0)) == (128, 128, 128)


def test_thumbnail_is_smaller(resident, anonymous):
    upload = resident.upload("/files", PHOTO)

    assert download_image(anonymous, upload["thumbnailUrl"]).size == (640, 480)


@pytest.mark.parametrize("content", [b"", b"<svg/>", PHOTO[:2000]], ids=["empty", "svg", "cut"])
def test_unreadable_file_is_refused(resident, content):
    assert resident.upload("/files", content, expect=422)["code"] == "file_unreadable"


def test_photo_over_five_megabytes_is_refused(resident):
    assert (
        resident.upload("/files", PHOTO + bytes(5 << 20), expect=413)["code"] == "photo_too_large"
    )


def test_photo_over_fifty_megapixels_is_refused(resident):
    content = encode_image(Image.new("1", (8000, 7000)), "PNG")

    assert resident.upload("/files", content, expect=413)["code"] == "photo_too_large"


def test_pdf_over_ten_megabytes_is_refused(resident):
    assert resident.upload("/files", b"%PDF-" + bytes(11 << 20), expect=413)["code"] == "too_large"


def test_url_expires_within_fifteen_minutes(resident, anonymous, clock):
    url = resident.upload("/files", PHOTO)["url"]

    clock.advance(timedelta(minutes=15, seconds=1))

    assert anonymous.get(url, expect=403)["code"] == "link_expired"


def test_signature_of_one_file_does_not_open_another(resident, anonymous):
    first, second = resident.upload("/files", PHOTO), resident.upload("/files", PHOTO)

    error = anonymous.get(first["url"].replace(first["id"], second["id"]), expect=403)

    assert error["code"] == "link_expired"


def test_pdf_pages_are_served_as_images(resident, anonymous):
    upload = resident.upload("/files", encode_image(Image.new("RGB", (300, 600)), "PDF"))

    assert upload["previewCount"] == 1
    assert download_image(anonymous, f"{upload['url']}&page=1").size == (1024, 2048)


def test_pdf_that_cannot_be_rendered_is_kept_without_previews(resident, anonymous):
    upload = resident.upload("/files", b"%PDF-1.7 encrypted")

    assert (upload["previewCount"], anonymous.get(upload["url"])) == (0, b"%PDF-1.7 encrypted")
