import pytest

from dev.smtp import run_smtp_server
from varanda.adapters.mail import SmtpMailSender

REQUEST = {"email": "ana@varanda.example", "language": "pt"}


@pytest.fixture
def use_smtp(adapters):
    def use_smtp(port, security="none"):
        adapters.mail = SmtpMailSender("127.0.0.1", port, "Varanda <oi@varanda.example>", security)

    return use_smtp


def test_mailed_code_signs_in(anonymous, use_smtp):
    with run_smtp_server() as mailbox:
        use_smtp(mailbox.port)
        anonymous.post("/auth/request-code", REQUEST)

    code, subject = mailbox.messages[0]["Subject"].split(" ", 1)
    assert subject == "é o seu código do Varanda"
    assert anonymous.post("/auth/verify", {**REQUEST, "code": code})["token"]


def test_stopped_server_gives_503_without_using_up_the_limit(anonymous, use_smtp):
    with run_smtp_server() as mailbox:
        use_smtp(mailbox.port)

    errors = [anonymous.post("/auth/request-code", REQUEST, expect=503) for _ in range(6)]

    assert errors[-1]["code"] == "mail_unavailable"


def test_code_is_not_sent_in_clear_when_starttls_is_unavailable(anonymous, use_smtp):
    with run_smtp_server() as mailbox:
        use_smtp(mailbox.port, "starttls")
        anonymous.post("/auth/request-code", REQUEST, expect=503)

    assert mailbox.messages == []


def test_line_break_in_a_subject_adds_no_header(adapters, use_smtp):
    with run_smtp_server() as mailbox:
        use_smtp(mailbox.port)
        adapters.mail.send("ana@varanda.example", "Join\nBcc: x@varanda.example", "Body")

    assert mailbox.messages[0]["Subject"] == "Join Bcc: x@varanda.example"


@pytest.mark.parametrize(
    ("reply", "status", "code"),
    [("550 No such user", 422, "email_refused"), ("450 Try later", 503, "mail_unavailable")],
)
def test_only_a_permanent_refusal_blames_the_address(anonymous, use_smtp, reply, status, code):
    with run_smtp_server() as mailbox:
        use_smtp(mailbox.port)
        mailbox.recipient_reply = reply

        assert anonymous.post("/auth/request-code", REQUEST, expect=status)["code"] == code


def test_accented_domain_is_sent_in_its_ascii_form(anonymous, use_smtp):
    with run_smtp_server() as mailbox:
        use_smtp(mailbox.port)
        anonymous.post("/auth/request-code", {"email": "ana@condomínio.example"})

    assert mailbox.messages[0]["To"] == "ana@xn--condomnio-l5a.example"


def test_accented_local_part_is_refused_by_a_server_without_smtputf8(anonymous, use_smtp):
    with run_smtp_server() as mailbox:
        use_smtp(mailbox.port)
        error = anonymous.post("/auth/request-code", {"email": "joão@varanda.example"}, expect=422)

    assert error["code"] == "email_refused"
