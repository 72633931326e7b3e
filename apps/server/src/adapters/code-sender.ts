export interface CodeMessage {
  /** E.164, for example `+919876543210`. */
  phone: string;
  code: string;
}

/** Delivers one-time codes. `sendCode` rejects when the gateway did not accept the message. */
export interface CodeSender {
  sendCode(message: CodeMessage): Promise<void>;
}
