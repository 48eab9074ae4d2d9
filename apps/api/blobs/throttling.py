from accounts.throttling import AccountThrottle


class BlobThrottle(AccountThrottle):
    """A limit of its own, so that a backlog of files cannot keep a call from being answered."""

    rate_limit_name = "blob_request_per_account"
