export const refunds = {
  title: 'రీఫండ్‌లు',
  emptyTitle: 'ఇక్కడ రీఫండ్‌లు లేవు',
  emptyMessage: 'తొలగింపులు, రద్దైన గ్రూప్‌లు, అదనపు చెల్లింపుల వల్ల రీఫండ్‌లు వస్తాయి.',
  state: {
    Due: 'చెల్లించాలి',
    Deferred: 'ఇంకా సమయం రాలేదు',
    Paid: 'రీఫండ్ అయింది',
  },
  cause: {
    UnappliedPayment: 'టికెట్‌కు జమ కాని చెల్లింపు',
    CancelledGroup: 'గ్రూప్ రద్దయింది',
    Removal: 'గ్రూప్ నుంచి తొలగింపు',
    Excess: 'ఎక్కువ చెల్లించినది',
  },
  amountPaid: 'చెల్లించిన మొత్తం',
  removalFee: 'తొలగింపు రుసుము',
  ticketVacant: 'టికెట్ ఇంకా ఖాళీగా ఉంది',
  dueSince: '{{dueAt, date}} నుంచి రావాల్సి ఉంది',
  deletedPayee: 'వీరు యాప్ నుంచి వైదొలిగారు. డబ్బు వచ్చిన ఖాతాకే తిరిగి పంపండి.',
  record: 'రీఫండ్ నమోదు చేయండి',
  done: 'రీఫండ్ నమోదైంది',
  voucher: 'రీఫండ్ వోచర్',
  errors: {
    REFUND_NOT_DUE: 'టికెట్‌ను మరొకరు తీసుకున్నాక లేదా చిట్టీ ముగిశాక ఈ రీఫండ్ ఇస్తారు.',
  },
  alertMessages: {
    refundPaid: {
      title: 'మీ రీఫండ్ చెల్లించారు',
      body: '{{groupCode}} నుంచి {{amountPaise, rupees}} మీ బ్యాంక్ ఖాతాకు పంపారు.',
    },
  },
  auditMessages: {
    refundPaid: '{{amountPaise, rupees}} రీఫండ్ చెల్లించారు',
  },
};
