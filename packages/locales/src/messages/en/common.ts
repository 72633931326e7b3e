export const common = {
  errors: {
    UNAUTHENTICATED: 'Please sign in again.',
    FORBIDDEN: 'Only branch staff can do this.',
    NOT_FOUND: 'We could not find this. It may have been removed.',
    INVALID_REQUEST: 'Some details are not valid. Check them and try again.',
    REQUEST_TOO_LARGE: 'This is too large to send.',
    RATE_LIMITED: 'Try again later',
    IDEMPOTENCY_KEY_REUSED: 'This was already sent with other details. Go back and check it.',
    ALREADY_HANDLED: 'Someone else has just dealt with this. The screen now shows the latest.',
    SELF_APPROVAL: 'Another operator must do this, because it is your own.',
    SERVICE_UNAVAILABLE: 'Try again later',
    INTERNAL_ERROR: 'Something went wrong on our side. Please try again.',
    NETWORK_ERROR: 'We could not reach the server. Check your connection and try again.',
  },
};
