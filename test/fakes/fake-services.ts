/** Recording fakes of the server's adapters. Setting `isDown` makes every call reject. */
import type { CodeMessage } from '@chit/server/adapters/code-sender.ts';
import type { MailMessage } from '@chit/server/adapters/mail-sender.ts';
import type { PushMessage, PushReceipt, PushResult } from '@chit/server/adapters/push-sender.ts';

function throwIfDown(service: { isDown: boolean }) {
  if (service.isDown) throw new Error('the fake service has isDown set');
}

export function createFakeCodeSender() {
  return {
    isDown: false,
    messages: [] as CodeMessage[],
    async sendCode(message: CodeMessage) {
      throwIfDown(this);
      this.messages.push(message);
    },
    getLastCode(phone: string) {
      return this.messages.findLast((message) => message.phone === phone)?.code;
    },
  };
}

export function createFakePushSender() {
  return {
    isDown: false,
    messages: [] as PushMessage[],
    unregisteredTokens: new Set<string>(),
    /** A message's receipt id is its index in `messages`. */
    receipts: new Map<string, PushReceipt>(),
    async sendMessages(messages: PushMessage[]) {
      throwIfDown(this);
      return messages.map((message): PushResult => {
        if (this.unregisteredTokens.has(message.token)) return { status: 'unregistered' };
        return { status: 'accepted', receiptId: String(this.messages.push(message) - 1) };
      });
    },
    async getReceipts(receiptIds: string[]) {
      throwIfDown(this);
      return new Map<string, PushReceipt>(
        receiptIds.map((id) => [id, this.receipts.get(id) ?? { status: 'delivered' }]),
      );
    },
  };
}

export function createFakeMailSender() {
  return {
    isDown: false,
    messages: [] as MailMessage[],
    async sendMail(message: MailMessage) {
      throwIfDown(this);
      this.messages.push(message);
    },
  };
}

function createFakeFileStore() {
  return {
    isDown: false,
    files: new Map<string, Buffer>(),
    async writeFile(key: string, bytes: Buffer) {
      throwIfDown(this);
      this.files.set(key, bytes);
    },
    async readFile(key: string) {
      throwIfDown(this);
      const bytes = this.files.get(key);
      if (bytes === undefined) throw new Error(`key ${key} does not exist`);
      return bytes;
    },
    async deleteFile(key: string) {
      throwIfDown(this);
      this.files.delete(key);
    },
  };
}

export function createFakeServices() {
  return {
    codeSender: createFakeCodeSender(),
    pushSender: createFakePushSender(),
    mailSender: createFakeMailSender(),
    fileStore: createFakeFileStore(),
  };
}
