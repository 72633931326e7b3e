import { formatTicketNumber, type AuctionResult } from '@chit/domain';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CopyRow,
  Divider,
  ListRow,
  Notice,
  RowGroup,
  Sheet,
  StatusTimeline,
  type TimelineStep,
} from '../../../ui';
import { isNoBidMethod, type DrawCheck } from './check-draw';

interface DrawCheckProps {
  check: DrawCheck;
  result: AuctionResult;
}

/** Adds spaces, at which the 64 digits can wrap. */
function groupHexDigits(hex: string): string {
  return hex.replace(/.{8}(?!$)/g, '$& ');
}

function DrawExplanation({ check, result }: DrawCheckProps) {
  const { t } = useTranslation();
  const { seedHex, winnerTicketNumber: ticketNumber } = result;
  const ticketList = result.candidateTicketNumbers.map(formatTicketNumber).join(', ');
  const validCandidatesKey = isNoBidMethod(result.method) ? 'noBids' : 'valid';
  const steps: TimelineStep[] = [
    {
      state: 'done',
      title: t('auctionRoom.draw.seed.title'),
      subtitle: t('auctionRoom.draw.seed.detail'),
    },
    {
      state: check.areCandidatesValid ? 'done' : 'failed',
      title: t(
        `auctionRoom.draw.candidates.${check.areCandidatesValid ? validCandidatesKey : 'invalid'}`,
      ),
      subtitle: ticketList,
    },
    {
      state: check.isWinnerValid ? 'done' : 'failed',
      title: t('auctionRoom.draw.winner.title'),
      subtitle: t(`auctionRoom.draw.winner.${check.isWinnerValid ? 'valid' : 'invalid'}`, {
        ticketNumber,
      }),
    },
  ];

  return (
    <>
      {check.verdict === 'failed' && (
        <Notice tone="danger" message={t('auctionRoom.draw.failedAdvice')} />
      )}
      <StatusTimeline steps={steps} />
      {check.verdict === 'recomputed' && <Notice message={t('auctionRoom.draw.seenAfterClose')} />}
      <Divider dashed />
      <CopyRow
        compact
        label={t('auctionRoom.draw.seedHash')}
        value={groupHexDigits(check.seedHash)}
        copyText={check.seedHash}
      />
      <CopyRow
        compact
        label={t('auctionRoom.draw.seedHex')}
        value={groupHexDigits(seedHex)}
        copyText={seedHex}
      />
    </>
  );
}

/** The verdict of the phone's own check, which opens the explanation. */
export function DrawCheckRow({ check, result }: DrawCheckProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`auctionRoom.draw.verdict.${check.verdict}`);

  function openSheet() {
    setIsOpen(true);
  }

  function closeSheet() {
    setIsOpen(false);
  }

  return (
    <>
      {check.verdict === 'failed' ? (
        <Notice
          tone="danger"
          icon={ShieldAlert}
          title={title}
          message={t('auctionRoom.draw.failedAdvice')}
          onPress={openSheet}
        />
      ) : (
        <RowGroup>
          <ListRow
            icon={ShieldCheck}
            title={title}
            subtitle={t('auctionRoom.draw.title')}
            onPress={openSheet}
          />
        </RowGroup>
      )}
      <Sheet
        visible={isOpen}
        title={t('auctionRoom.draw.title')}
        onClose={closeSheet}
        footer={<Button label={t('ui.actions.close')} onPress={closeSheet} />}
      >
        <DrawExplanation check={check} result={result} />
      </Sheet>
    </>
  );
}
