from engawa.jobs.routing import JobRouter

jobs = JobRouter()
