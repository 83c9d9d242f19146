from engawa.routers import JOB_ROUTERS


class FakeCredentialVerifier:
    """Accepts any credential, and takes its code as the email address."""

    async def verify_credential(self, db, code, code_verifier):
        return code


class FakeMailer:
    def __init__(self):
        self.mails = []

    async def send_mail(self, mail):
        self.mails.append(mail)


class FakeJobQueue:
    """Holds jobs until the test runs them."""

    def __init__(self):
        self.pending = []

    async def enqueue_job(self, job, payload):
        self.pending.append((job, payload.model_dump_json()))

    async def run_jobs(self, context):
        handlers = {item.job: item.handler for router in JOB_ROUTERS for item in router.queued_jobs}
        while self.pending:
            job, payload_json = self.pending.pop(0)
            await handlers[job](context, job.payload_type.model_validate_json(payload_json))
