"""Routes that exist only in the development entry. See README.md in this directory."""

from datetime import datetime
from uuid import UUID

import requests
from flask import Blueprint, Flask, Response, abort, jsonify, render_template, request

from dev.fakes import AdjustableClock, FakeMailSender, FakePushSender
from dev.gateway import FakeGateway, build_callback
from varanda.adapters.payments import DeclineReason
from varanda.core.i18n import format_money
from varanda.core.jobs import run_all_jobs

# Card number -> decline reason. Any other number is an invalid card.
TEST_CARDS = {
    "4242424242424242": None,
    "4000000000000002": DeclineReason.DECLINED,
    "4000000000009995": DeclineReason.INSUFFICIENT_FUNDS,
    "4000000000000069": DeclineReason.EXPIRED_CARD,
}


def register_dev_routes(
    app: Flask,
    mail: FakeMailSender,
    push: FakePushSender,
    gateway: FakeGateway,
    clock: AdjustableClock,
) -> None:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev", template_folder="templates")

    @blueprint.get("/mail/latest")
    def get_latest_mail() -> Response:
        return jsonify(mail.latest.get(request.args["email"].lower()) or abort(404))

    @blueprint.get("/push")
    def list_pushes() -> Response:
        return jsonify(push.sent[UUID(request.args["userId"])])

    @blueprint.post("/clock")
    def set_clock() -> Response:
        now = request.get_json()["now"]
        clock.set(datetime.fromisoformat(now) if now else None)
        return jsonify(now=clock().isoformat())

    @blueprint.post("/jobs/run")
    def run_jobs() -> Response:
        run_all_jobs(app)
        return jsonify({})

    @blueprint.route("/checkout/<uuid:payment_id>", methods=["GET", "POST"])
    def serve_checkout(payment_id: UUID) -> str:
        checkout = gateway.checkouts.get(payment_id) or abort(404)
        decline_reason = None
        if request.method == "POST":
            if checkout.method == "card":
                number = "".join(filter(str.isdigit, request.form.get("cardNumber", "")))
                decline_reason = TEST_CARDS.get(number, DeclineReason.INVALID_CARD)
            body, headers = build_callback(payment_id, checkout.amount_cents, decline_reason)
            webhook_url = f"{gateway.base_url}/payments/webhook"
            requests.post(webhook_url, body, headers=headers, timeout=10).raise_for_status()
        return render_template(
            "checkout.html",
            checkout=checkout,
            amount=format_money(checkout.amount_cents).en,
            is_finished=request.method == "POST",
            decline_reason=decline_reason,
        )

    @app.after_request
    def allow_browser_preview(response: Response) -> Response:
        """The browser preview runs on another port. Phones need no CORS."""
        response.access_control_allow_origin = "*"
        response.headers["Access-Control-Allow-Methods"] = "*"
        response.headers["Access-Control-Allow-Headers"] = "Authorization, *"
        response.headers["Access-Control-Max-Age"] = "7200"
        return response

    app.register_blueprint(blueprint)
