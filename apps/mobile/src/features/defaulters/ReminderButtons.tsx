import { calculateNoticeDeadline } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from '../subscribers/ContactButtons';
import type { Defaulter, ListedDefaulter } from './queries';

/** Call and WhatsApp. The message is in her language, and repeats a running notice. */
export function ReminderButtons({ defaulter }: { defaulter: Defaulter | ListedDefaulter }) {
  const { i18n } = useTranslation();
  const t = i18n.getFixedT(defaulter.language);
  const { userName, groupCode, ticketNumber, overduePaise, removalNoticeAt } = defaulter;
  const sentences: string[] = [
    t('defaulters.reminder', { userName, groupCode, ticketNumber, overduePaise }),
  ];
  if (defaulter.stage === 'NoticeRunning' && removalNoticeAt !== null) {
    const deadline = calculateNoticeDeadline(new Date(removalNoticeAt));
    sentences.push(t('chits.notices.removal', { deadline }));
  }
  return <ContactButtons phone={defaulter.phone} message={sentences.join(' ')} />;
}
