import asyncio

import pytest

from tests.fixtures.accounts import EMAIL
from tests.fixtures.application import create_client
from tests.fixtures.collection import patch_json
from vitrine.alerts.models import AlertType
from vitrine.alerts.outbox import send_alert_mails
from vitrine.alerts.templates import TEMPLATES
from vitrine.registry import JOBS
from vitrine.scheduler import run_job
from vitrine.users.models import Locale


@pytest.fixture
def deliver_mails(new_cabinet, context, inbox):
    """Run the outbox, and return every alert e-mail so far."""
    inbox.mails.clear()

    async def run_outbox():
        await send_alert_mails(context)
        return inbox.mails

    return run_outbox


async def test_mail_names_the_cabinet_value_and_limit(deliver_mails, report_each_minute):
    await report_each_minute(3, humidity=85)

    [mail] = await deliver_mails()

    assert (mail.to, mail.subject) == (EMAIL, "Humidor: humidity rose to 85 %")
    assert "Your limit is 75 %" in mail.text


async def test_mail_uses_the_language_unit_and_time_zone(owner, deliver_mails, report_each_minute):
    await patch_json(owner, "/me", locale="de", unit="F", timeZone="Europe/Berlin")
    await report_each_minute(3, temp_c=24)

    [mail] = await deliver_mails()

    assert "am 10. März 2027 um 13:33 75,2 °F gemessen. Dein Grenzwert ist 69,8 °F" in mail.text


@pytest.mark.parametrize("locale", Locale)
async def test_every_alert_type_has_a_mail_in_each_language(
    owner, clock, run_jobs, deliver_mails, report_each_minute, locale
):
    await patch_json(owner, "/me", locale=locale)
    await report_each_minute(3, temp_c=30, humidity=90)
    await report_each_minute(3, temp_c=5, humidity=30)
    for _ in range(3):
        clock.advance(minutes=2)
        await run_jobs()

    mails = await deliver_mails()

    assert len({mail.subject for mail in mails}) == len(AlertType)
    assert all(TEMPLATES[locale].footer in mail.text for mail in mails)


async def test_cabinet_name_stays_text(owner, new_cabinet, deliver_mails, report_each_minute):
    await patch_json(owner, new_cabinet.url, name="{limit} <b>")
    await report_each_minute(3, humidity=85)

    [mail] = await deliver_mails()

    assert mail.subject.startswith("{limit} <b>:")


async def test_encoded_word_in_a_cabinet_name_adds_no_header(
    owner, new_cabinet, deliver_mails, report_each_minute
):
    name = "=?utf-8?q?a=0D=0AX-Added:_1?="
    await patch_json(owner, new_cabinet.url, name=name)
    await report_each_minute(3, humidity=85)

    [mail] = await deliver_mails()

    assert mail.subject.replace("\N{ZERO WIDTH SPACE}", "") == f"{name}: humidity rose to 85 %"


async def test_alert_while_mails_are_off_is_never_mailed(owner, deliver_mails, report_each_minute):
    await patch_json(owner, "/me", alertEmailsEnabled=False)
    await report_each_minute(3, humidity=85)
    await patch_json(owner, "/me", alertEmailsEnabled=True)

    assert await deliver_mails() == []


async def test_turning_mails_off_cancels_a_queued_one(owner, deliver_mails, report_each_minute):
    await report_each_minute(3, humidity=85)
    await patch_json(owner, "/me", alertEmailsEnabled=False)

    assert await deliver_mails() == []


async def test_continuing_breach_sends_one_mail_a_day(device, clock, deliver_mails):
    mail_counts = []
    for _ in range(26):
        last_hour = [device.build_reading(humidity=85, minutes=age) for age in range(60)]
        await device.report_readings(*last_hour)
        mail_counts.append(len(await deliver_mails()))
        clock.advance(hours=1)

    assert mail_counts == [1] * 24 + [2] * 2


async def test_breach_after_a_recovery_sends_a_new_mail(clock, deliver_mails, report_each_minute):
    await report_each_minute(3, humidity=85)
    await report_each_minute(1, humidity=75)
    clock.advance(hours=1)
    await report_each_minute(3, humidity=85)

    assert len(await deliver_mails()) == 2


async def test_smtp_outage_delays_the_mail_but_not_ingest(
    device, clock, closed_port, start_worker, deliver_mails, report_each_minute
):
    worker_without_smtp = await start_worker(smtp_url=f"smtp://127.0.0.1:{closed_port}")
    device.client = create_client(worker_without_smtp, device.secret)
    await report_each_minute(3, humidity=85)
    for _ in range(12):
        await send_alert_mails(worker_without_smtp.state.context)
        clock.advance(minutes=5)

    assert len(await deliver_mails()) == 1


async def test_two_workers_send_one_mail(context, start_worker, deliver_mails, report_each_minute):
    contexts = [context, (await start_worker()).state.context]
    [job] = [job for job in JOBS if job.function is send_alert_mails]
    await report_each_minute(3, humidity=85)

    await asyncio.gather(*(run_job(worker_context, job) for worker_context in contexts))

    assert len(await deliver_mails()) == 1


async def test_runs_that_overlap_without_the_lock_send_one_mail(
    deliver_mails, report_each_minute, inbox
):
    await report_each_minute(3, humidity=85)

    await asyncio.gather(deliver_mails(), deliver_mails())

    assert len(inbox.mails) == 1


async def test_resent_mail_keeps_its_message_id(deliver_mails, report_each_minute, clock, database):
    await report_each_minute(3, humidity=85)
    await deliver_mails()
    # The state after a worker was killed between the delivery and its record.
    await database.execute("UPDATE alert_mails SET next_attempt_at = $1", clock())

    first, second = await deliver_mails()

    assert first.id == second.id


async def test_different_alerts_have_different_message_ids(deliver_mails, report_each_minute):
    await report_each_minute(3, temp_c=30, humidity=85)

    first, second = await deliver_mails()

    assert first.id != second.id
