"""Renders the first pages of an uploaded PDF, so that the app shows them in its photo viewer."""

from threading import Lock

from pypdfium2 import PdfDocument, PdfiumError, PdfPage

from varanda.core.runtime import run_in_thread
from varanda.files.images import FULL_SIZE, encode_jpeg

MAX_PAGE_COUNT = 4
# PDFium is not thread-safe.
PDFIUM_LOCK = Lock()


def render_page(page: PdfPage) -> bytes:
    return encode_jpeg(page.render(scale=FULL_SIZE[0] / max(page.get_size())).to_pil())


def render_first_pages(content: bytes) -> list[bytes]:
    try:
        with PdfDocument(content) as pdf:
            return [render_page(pdf[index]) for index in range(min(len(pdf), MAX_PAGE_COUNT))]
    except (PdfiumError, ValueError):
        # Bills often come password-protected. Such a file is kept, without previews.
        return []


def render_pdf_pages(content: bytes) -> list[bytes]:
    with PDFIUM_LOCK:
        return run_in_thread(lambda: render_first_pages(content))
