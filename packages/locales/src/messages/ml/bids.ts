export const bids = {
  errors: {
    BID_NOT_WHOLE_RUPEES: 'പൈസ ഇല്ലാതെ മുഴുവൻ രൂപയിൽ വിളിക്കുക.',
    BID_BELOW_COMMISSION: 'ഏറ്റവും കുറഞ്ഞ വിളി {{minimumBidPaise, rupees}} ആണ്.',
    BID_STEP_TOO_SMALL: 'കുറഞ്ഞത് ₹500 കൂട്ടുക',
    BID_ABOVE_CAP: 'ലേലക്കിഴിവ് പരമാവധി പരിധിയായ {{capPaise, rupees}} കടക്കരുത്.',
    BID_CAP_ALREADY_PLACED: 'ഈ ടിക്കറ്റിൽ പരമാവധി പരിധി വിളിച്ചുകഴിഞ്ഞു.',
    TICKET_PRIZED: 'ഈ ടിക്കറ്റ് ചിട്ടി പിടിച്ചതാണ്. വീണ്ടും വിളിക്കാനാവില്ല.',
    TICKET_OVERDUE: 'ഈ ടിക്കറ്റിന്റെ തവണ മുടങ്ങി. വിളിക്കാൻ അത് അടയ്ക്കുക.',
    TICKET_PLEDGED: 'ഈ ടിക്കറ്റ് ജാമ്യമായി ഈട് വെച്ചതിനാൽ വിളിക്കാനാവില്ല.',
    AUCTION_NOT_OPEN: 'ഈ ലേലത്തിൽ ഇപ്പോൾ വിളിക്കാനാവില്ല.',
    AUCTION_ENDED: 'ഈ ലേലം അവസാനിച്ചു.',
    ADVANCE_BID_NOT_STEP_MULTIPLE:
      '₹500-ന്റെ ഗുണിതമോ പരമാവധി പരിധിയായ {{capPaise, rupees}} എന്ന തുകയോ നൽകുക.',
    ADVANCE_BID_BELOW_TOP:
      'മുൻ വിളികൾ നിലനിൽക്കുന്നു. {{minimumBidPaise, rupees}} അല്ലെങ്കിൽ അതിൽ കൂടുതൽ നൽകുക.',
    ADVANCE_BIDS_CLOSED: 'ലേലം തുടങ്ങിയതിനാൽ മുൻകൂർ വിളി ഇനി മാറ്റാനാവില്ല.',
    TICKET_HAS_PENDING_PAYMENT: 'ഈ ടിക്കറ്റിലെ ഒരു പേയ്മെന്റ് പരിശോധനയിലാണ്. അത് കഴിഞ്ഞ് വീണ്ടും ശ്രമിക്കുക.',
    TICKET_HAS_UNSETTLED_BID: 'ഈ ടിക്കറ്റിന് ഒരു ലേലത്തിൽ വിളിയുണ്ട്. ഫലം വന്ന ശേഷം വീണ്ടും ശ്രമിക്കുക.',
    OPERATOR_HOLDS_TICKET: 'ഈ ഗ്രൂപ്പിൽ നിങ്ങൾക്ക് ടിക്കറ്റുള്ളതിനാൽ ഇത് മറ്റൊരു ഓപ്പറേറ്റർ ചെയ്യണം.',
  },
  alertMessages: {
    advanceBidEntered: {
      title: 'ശാഖ നിങ്ങളുടെ മുൻകൂർ വിളി ചേർത്തു',
      body: '{{groupCode}}, മാസം {{monthNumber}}-ൽ ടിക്കറ്റ് {{ticketNumber}}-നു വേണ്ടി {{maximumDiscountPaise, rupees}} വരെ വിളിക്കും. ലേലം തുടങ്ങും വരെ ഇത് മാറ്റുകയോ പിൻവലിക്കുകയോ ചെയ്യാം.',
    },
  },
  auditMessages: {
    advanceBidEntered:
      '{{groupCode}}, മാസം {{monthNumber}}: ടിക്കറ്റ് {{ticketNumber}}-ന് സമ്മതപത്രം പ്രകാരം മുൻകൂർ വിളി ചേർത്തു',
  },
};
