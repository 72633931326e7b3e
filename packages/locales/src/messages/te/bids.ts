export const bids = {
  errors: {
    BID_NOT_WHOLE_RUPEES: 'పైసలు లేకుండా పూర్తి రూపాయల్లో పాడండి.',
    BID_BELOW_COMMISSION: 'కనీస పాట {{minimumBidPaise, rupees}}.',
    BID_STEP_TOO_SMALL: 'కనీసం ₹500 పెంచండి',
    BID_ABOVE_CAP: 'డిస్కౌంట్ గరిష్ఠ పరిమితి {{capPaise, rupees}} దాటకూడదు.',
    BID_CAP_ALREADY_PLACED: 'ఈ టికెట్‌పై ఇప్పటికే గరిష్ఠ పరిమితికి పాడారు.',
    TICKET_PRIZED: 'ఈ టికెట్ ఇప్పటికే గెలిచింది, మళ్లీ పాడలేరు.',
    TICKET_OVERDUE: 'ఈ టికెట్ వాయిదా గడువు దాటింది. పాడాలంటే దాన్ని చెల్లించండి.',
    TICKET_PLEDGED: 'ఈ టికెట్ ష్యూరిటీగా తాకట్టులో ఉంది, కాబట్టి పాడలేరు.',
    AUCTION_NOT_OPEN: 'ఈ వేలంలో ఇప్పుడు పాడలేరు.',
    AUCTION_ENDED: 'ఈ వేలం ముగిసింది.',
    ADVANCE_BID_NOT_STEP_MULTIPLE: '₹500 గుణిజం లేదా గరిష్ఠ పరిమితి {{capPaise, rupees}} ఎంచుకోండి.',
    ADVANCE_BID_BELOW_TOP:
      'మునుపటి పాటలు చెల్లుతాయి. {{minimumBidPaise, rupees}} లేదా అంతకంటే ఎక్కువ ఎంచుకోండి.',
    ADVANCE_BIDS_CLOSED: 'వేలం మొదలైంది, ఇక ముందస్తు పాట మార్చలేరు.',
    TICKET_HAS_PENDING_PAYMENT: 'ఈ టికెట్‌పై ఒక చెల్లింపు పరిశీలనలో ఉంది. అది తేలాక మళ్లీ ప్రయత్నించండి.',
    TICKET_HAS_UNSETTLED_BID: 'ఈ టికెట్ పాట ఒక వేలంలో ఉంది. ఫలితం వచ్చాక మళ్లీ ప్రయత్నించండి.',
    OPERATOR_HOLDS_TICKET: 'ఈ గ్రూప్‌లో మీకు టికెట్ ఉంది, కాబట్టి ఇది మరో ఆపరేటర్ చేయాలి.',
  },
  alertMessages: {
    advanceBidEntered: {
      title: 'బ్రాంచ్ మీ ముందస్తు పాటను నమోదు చేసింది',
      body: '{{groupCode}}, నెల {{monthNumber}}లో టికెట్ {{ticketNumber}} తరఫున {{maximumDiscountPaise, rupees}} వరకు పాట జరుగుతుంది. వేలం మొదలయ్యే వరకు దీన్ని మార్చవచ్చు లేదా రద్దు చేయవచ్చు.',
    },
  },
  auditMessages: {
    advanceBidEntered:
      '{{groupCode}}, నెల {{monthNumber}}: టికెట్ {{ticketNumber}}కు లిఖిత అనుమతితో ముందస్తు పాట నమోదు చేశారు',
  },
};
