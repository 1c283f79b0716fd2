"""Validation, re-encoding and private storage of screenshots."""

from io import BytesIO

import boto3
import pytest
from moto import mock_aws
from PIL import ExifTags, Image

from config import settings as production_settings
from pendlo.support.models import SupportTicket
from pendlo.support.screenshots import MAX_FILE_BYTES
from tests.helpers.api import get_error
from tests.support.ticket_requests import encode_image, submit_ticket


def store_and_download(api_client, content):
    return api_client.get(submit_ticket(api_client, content).json()["attachmentUri"]).content


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("PNG", "RGBA"),
        ("PNG", "P"),
        ("PNG", "I;16"),
        ("JPEG", "CMYK"),
        ("WEBP", "RGB"),
        ("GIF", "P"),
    ],
)
def test_image_is_stored_as_jpeg(api_client, image_format, mode):
    stored = store_and_download(api_client, encode_image(image_format, mode=mode))

    image = Image.open(BytesIO(stored))
    assert (image.format, image.size) == ("JPEG", (40, 20))


def test_metadata_is_removed(api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    stored = store_and_download(api_client, encode_image("JPEG", exif=exif, comment="private"))

    assert b"private" not in stored


def test_rotated_photo_is_stored_upright(api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    stored = store_and_download(api_client, encode_image("JPEG", exif=exif))

    assert Image.open(BytesIO(stored)).size == (20, 40)


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        (b"", 400, "invalid_image"),
        (b"%PDF-1.7", 400, "invalid_image"),
        (encode_image()[:50], 400, "invalid_image"),
        (encode_image().ljust(MAX_FILE_BYTES + 1), 413, "payload_too_large"),
        (encode_image(size=(6000, 6000), mode="1"), 400, "image_dimensions_too_large"),
    ],
    ids=["empty", "pdf", "truncated", "over_10_mb", "over_30_megapixels"],
)
def test_unusable_file_is_refused_with_the_reason(
    api_client, content, expected_status, expected_code
):
    response = submit_ticket(api_client, content)

    assert get_error(response) == (expected_status, expected_code)
    assert not SupportTicket.objects.exists()


@pytest.fixture
def s3_client(settings):
    settings.STORAGES = {**settings.STORAGES, "default": production_settings.STORAGES["default"]}
    with mock_aws():
        yield boto3.client("s3", region_name="us-east-1")


def test_production_storage_keeps_the_file_private(api_client, s3_client, settings):
    bucket_name = settings.STORAGES["default"]["OPTIONS"]["bucket_name"]
    s3_client.create_bucket(Bucket=bucket_name)

    stored = store_and_download(api_client, encode_image())

    acl = s3_client.get_object_acl(
        Bucket=bucket_name, Key=SupportTicket.objects.get().screenshot.name
    )
    assert [grant["Grantee"]["Type"] for grant in acl["Grants"]] == ["CanonicalUser"]
    assert Image.open(BytesIO(stored)).format == "JPEG"


def test_storage_failure_answers_503(api_client, s3_client):
    response = submit_ticket(api_client, encode_image())

    assert response.status_code == 503
    assert not SupportTicket.objects.exists()
