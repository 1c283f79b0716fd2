"""Builds requests to POST /support."""

from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

TEXT = "The tram's <platform> is wrong & missing."


def encode_image(image_format="PNG", size=(40, 20), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def submit_ticket(api_client, screenshot=None, **overrides):
    form = {"category": "problem", "text": TEXT, **overrides}
    if screenshot is not None:
        form["screenshot"] = SimpleUploadedFile("screenshot.png", screenshot)
    return api_client.post("/support", form, format="multipart")
