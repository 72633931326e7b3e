export const refunds = {
  title: 'रिफ़ंड',
  emptyTitle: 'यहाँ कोई रिफ़ंड नहीं',
  emptyMessage: 'रिफ़ंड सदस्य हटने, ग्रुप रद्द होने या अतिरिक्त भुगतान से बनते हैं।',
  state: {
    Due: 'देना है',
    Deferred: 'अभी देय नहीं',
    Paid: 'रिफ़ंड हो गया',
  },
  cause: {
    UnappliedPayment: 'भुगतान किसी टिकट में नहीं लगा',
    CancelledGroup: 'ग्रुप रद्द हुआ',
    Removal: 'ग्रुप से हटाया गया',
    Excess: 'देय से ज़्यादा जमा',
  },
  amountPaid: 'जमा की गई राशि',
  removalFee: 'हटाने का शुल्क',
  ticketVacant: 'टिकट अभी खाली है',
  dueSince: '{{dueAt, date}} से देय',
  deletedPayee: 'इस सदस्य ने ऐप छोड़ दिया है। पैसा उसी खाते में लौटाएँ जहाँ से आया था।',
  record: 'रिफ़ंड दर्ज करें',
  done: 'रिफ़ंड दर्ज हुआ',
  voucher: 'रिफ़ंड वाउचर',
  errors: {
    REFUND_NOT_DUE: 'टिकट दोबारा लिए जाने या चिट पूरी होने पर यह रिफ़ंड देय होगा।',
  },
  alertMessages: {
    refundPaid: {
      title: 'आपका रिफ़ंड भेज दिया गया',
      body: '{{groupCode}} के {{amountPaise, rupees}} आपके बैंक खाते में भेजे गए।',
    },
  },
  auditMessages: {
    refundPaid: '{{amountPaise, rupees}} का रिफ़ंड दिया',
  },
};
