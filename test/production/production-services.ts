import { randomBytes } from 'node:crypto';

import { startExpoPushService } from '../local-services/expo-push-service.ts';
import { startMsg91Service } from '../local-services/msg91-service.ts';
import { startS3Service } from '../local-services/s3-service.ts';
import { startSmtpService } from '../local-services/smtp-service.ts';

/** Starts a local server for each outside service. `environment` lacks only DATABASE_URL. */
export async function startProductionServices(
  secrets = { tokenSecret: randomBytes(32), encryptionKey: randomBytes(32) },
) {
  const services = {
    sms: await startMsg91Service(),
    push: await startExpoPushService(),
    mail: await startSmtpService(),
    storage: await startS3Service(),
  };
  return {
    ...services,
    environment: {
      ...services.sms.environment,
      ...services.push.environment,
      ...services.mail.environment,
      ...services.storage.environment,
      TOKEN_SECRET: secrets.tokenSecret.toString('hex'),
      ENCRYPTION_KEY: secrets.encryptionKey.toString('hex'),
    },
    stop: () => Promise.all(Object.values(services).map((service) => service.stop())),
  };
}
