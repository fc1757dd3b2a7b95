from datetime import timedelta

from skillyard.appointments.reminders.delivery import send_due_reminders
from skillyard.appointments.urgent_mail import queue_urgent_mail
from skillyard.core.runtime import Job

JOBS = [Job(send_due_reminders, timedelta(milliseconds=500)), Job(queue_urgent_mail, timedelta(seconds=10))]
