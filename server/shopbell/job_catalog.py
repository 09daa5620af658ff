"""Every job that the worker runs."""

from shopbell.alerts import tasks as alert_tasks
from shopbell.health import tasks as health_tasks
from shopbell.mail import tasks as mail_tasks
from shopbell.media import tasks as media_tasks
from shopbell.privacy import tasks as privacy_tasks

PERIODIC_JOBS = [
    *alert_tasks.PERIODIC_JOBS,
    *health_tasks.PERIODIC_JOBS,
    *mail_tasks.PERIODIC_JOBS,
    *media_tasks.PERIODIC_JOBS,
    *privacy_tasks.PERIODIC_JOBS,
]
