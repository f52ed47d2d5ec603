from datetime import timedelta


class FixedClock:
    def __init__(self, now):
        self.now = now

    def get_now(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)


class RecordingTaskQueue:
    def __init__(self):
        self.task_names = []

    def enqueue_task(self, task_name):
        self.task_names.append(task_name)
