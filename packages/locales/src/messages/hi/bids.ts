export const bids = {
  errors: {
    BID_NOT_WHOLE_RUPEES: 'बोली पूरे रुपयों में लगाएँ, पैसे न जोड़ें।',
    BID_BELOW_COMMISSION: 'सबसे कम बोली {{minimumBidPaise, rupees}} है।',
    BID_STEP_TOO_SMALL: 'कम से कम ₹500 बढ़ाएँ',
    BID_ABOVE_CAP: 'छूट {{capPaise, rupees}} की अधिकतम सीमा से ज़्यादा नहीं हो सकती।',
    BID_CAP_ALREADY_PLACED: 'इस टिकट से अधिकतम सीमा की बोली लग चुकी है।',
    TICKET_PRIZED: 'यह टिकट जीत चुका है, इसलिए दोबारा बोली नहीं लगा सकता।',
    TICKET_OVERDUE: 'इस टिकट की किस्त बकाया है। बोली लगाने के लिए उसका भुगतान करें।',
    TICKET_PLEDGED: 'यह टिकट ज़मानत में गिरवी है, इसलिए बोली नहीं लगा सकता।',
    AUCTION_NOT_OPEN: 'इस नीलामी में अभी बोली नहीं लग सकती।',
    AUCTION_ENDED: 'यह नीलामी खत्म हो चुकी है।',
    ADVANCE_BID_NOT_STEP_MULTIPLE: '₹500 का गुणज चुनें, या अधिकतम सीमा {{capPaise, rupees}}।',
    ADVANCE_BID_BELOW_TOP: 'पिछली बोलियाँ मान्य हैं। {{minimumBidPaise, rupees}} या उससे ज़्यादा चुनें।',
    ADVANCE_BIDS_CLOSED: 'नीलामी शुरू हो चुकी है, अब अग्रिम बोली नहीं बदल सकती।',
    TICKET_HAS_PENDING_PAYMENT: 'इस टिकट के एक भुगतान की पुष्टि बाकी है। उसका फ़ैसला होने पर फिर कोशिश करें।',
    TICKET_HAS_UNSETTLED_BID: 'इस टिकट की बोली एक नीलामी में लगी है। नतीजे के बाद फिर कोशिश करें।',
    OPERATOR_HOLDS_TICKET: 'इस ग्रुप में आपका टिकट है, इसलिए यह काम दूसरा ऑपरेटर करेगा।',
  },
  alertMessages: {
    advanceBidEntered: {
      title: 'शाखा ने आपकी अग्रिम बोली दर्ज की',
      body: '{{groupCode}} के महीना {{monthNumber}} में टिकट {{ticketNumber}} से {{maximumDiscountPaise, rupees}} तक बोली लगेगी। नीलामी शुरू होने तक आप इसे बदल या वापस ले सकते हैं।',
    },
  },
  auditMessages: {
    advanceBidEntered:
      '{{groupCode}}, महीना {{monthNumber}} में टिकट {{ticketNumber}} की अग्रिम बोली लिखित अनुमति पर दर्ज की',
  },
};
