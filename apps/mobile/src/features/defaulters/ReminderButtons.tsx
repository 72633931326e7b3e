import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import { describeRemovalNotice } from '../chits/describe-chit';
import { ContactButtons } from '../subscribers/ContactButtons';
import type { Defaulter, ListedDefaulter } from './queries';

interface ReminderButtonsProps {
  defaulter: Defaulter | ListedDefaulter;
  iconsOnly?: boolean;
}

/** Call and WhatsApp. The message is in her language, and repeats a running notice. */
export function ReminderButtons({ defaulter, iconsOnly }: ReminderButtonsProps) {
  const { i18n } = useTranslation();
  const today = useToday();
  const t = i18n.getFixedT(defaulter.language);
  const { userName, groupCode, ticketNumber, overduePaise, removalNoticeAt } = defaulter;
  const sentences: string[] = [
    t('defaulters.reminder', { userName, groupCode, ticketNumber, overduePaise }),
  ];
  if (defaulter.stage === 'NoticeRunning' && removalNoticeAt !== null) {
    sentences.push(describeRemovalNotice(t, removalNoticeAt, today));
  }
  return (
    <ContactButtons phone={defaulter.phone} message={sentences.join(' ')} iconsOnly={iconsOnly} />
  );
}
