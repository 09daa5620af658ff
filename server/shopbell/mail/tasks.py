import logging
from datetime import timedelta

from shopbell.context import AppContext
from shopbell.database import begin_transaction
from shopbell.jobs import PeriodicJob
from shopbell.mail import delivery, service
from shopbell.mail.smtp import build_connection_config

MAX_MAILS_PER_RUN = 100

logger = logging.getLogger(__name__)


async def queue_alert_mails(context: AppContext) -> None:
    async with begin_transaction(context.engine) as session:
        await service.queue_alert_mails(session, now=context.clock.get_time())


async def send_queued_mails(context: AppContext) -> None:
    config = build_connection_config(context.settings)
    if config is None:
        return
    for _ in range(MAX_MAILS_PER_RUN):
        if not await delivery.deliver_next_mail(context.engine, config, context.clock.get_time()):
            return


async def check_mail_queue(context: AppContext) -> None:
    async with begin_transaction(context.engine) as session:
        await delivery.abandon_expired_mails(session, now=context.clock.get_time())
        mail_count = await delivery.count_queued_mails(session)
    if mail_count and context.settings.smtp_url is None:
        logger.warning("SMTP_URL is not set, so mail_count=%d mails stay queued", mail_count)


PERIODIC_JOBS = [
    # Alerts that become due within one interval share a mail.
    PeriodicJob("queue_alert_mails", timedelta(seconds=20), queue_alert_mails),
    PeriodicJob("send_queued_mails", timedelta(seconds=3), send_queued_mails),
    PeriodicJob("check_mail_queue", timedelta(minutes=1), check_mail_queue),
]
