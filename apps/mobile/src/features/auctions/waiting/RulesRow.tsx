import { formatCountdown, SECOND_MS } from '@chit/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import Dices from 'lucide-react-native/icons/dices';
import Gavel from 'lucide-react-native/icons/gavel';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, Row, RowGroup, Sheet, Stack, Text } from '../../../ui';
import type { Auction } from '../queries';

const RULES = [
  { name: 'discount', icon: Gavel },
  { name: 'dividend', icon: Coins },
  { name: 'timer', icon: TimerReset },
  { name: 'tie', icon: Dices },
] as const;

export function RulesRow({ auction }: { auction: Auction }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const countdown = formatCountdown(auction.durationSeconds * SECOND_MS);

  function closeSheet() {
    setIsOpen(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={BookOpen}
          title={t('auctionRoom.rules.title')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet
        visible={isOpen}
        title={t('auctionRoom.rules.title')}
        onClose={closeSheet}
        footer={<Button label={t('ui.actions.close')} onPress={closeSheet} />}
      >
        {RULES.map(({ name, icon }) => (
          <Row key={name} gap="md" align="start">
            <IconTile icon={icon} />
            <Stack flex>
              <Text>{t(`auctionRoom.rules.${name}`, { countdown })}</Text>
            </Stack>
          </Row>
        ))}
      </Sheet>
    </>
  );
}
