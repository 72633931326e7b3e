interface MailAttachment {
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: MailAttachment[];
}

export interface MailSender {
  /** Rejects so that the calling job is retried, unless the recipient is refused permanently. */
  sendMail(message: MailMessage): Promise<void>;
}
