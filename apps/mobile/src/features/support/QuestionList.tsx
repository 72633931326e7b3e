import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, RowGroup, Section, Stack, Text, Touchable } from '../../ui';

const TOPICS = [
  { name: 'basics', questions: ['chit', 'dividend', 'statuses', 'safety'] },
  { name: 'payments', questions: ['pending', 'failed', 'upiLimit', 'late'] },
  { name: 'auctions', questions: ['cannotBid', 'absent', 'tie', 'prize'] },
  { name: 'account', questions: ['joining', 'leaving', 'lostSim'] },
] as const;

type Question = (typeof TOPICS)[number]['questions'][number];

export function QuestionList() {
  const { t } = useTranslation();

  return TOPICS.map(({ name, questions }) => (
    <Section key={name} title={t(`support.topics.${name}`)}>
      <RowGroup>
        {questions.map((question) => (
          <QuestionRow key={question} question={question} />
        ))}
      </RowGroup>
    </Section>
  ));
}

function QuestionRow({ question }: { question: Question }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Stack gap="sm" padding="lg">
        <Row gap="md">
          <Stack flex>
            <Text weight="semibold" color={isExpanded ? 'primary' : 'text'}>
              {t(`support.faqs.${question}.question`)}
            </Text>
          </Stack>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
        </Row>
        {isExpanded && <Text>{t(`support.faqs.${question}.answer`)}</Text>}
      </Stack>
    </Touchable>
  );
}
