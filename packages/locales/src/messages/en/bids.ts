export const bids = {
  errors: {
    BID_NOT_WHOLE_RUPEES: 'Bid in whole rupees, without paise.',
    BID_BELOW_COMMISSION: 'The lowest bid is {{minimumBidPaise, rupees}}.',
    BID_STEP_TOO_SMALL: 'Minimum step ₹500',
    BID_ABOVE_CAP: 'The discount cannot be above the cap of {{capPaise, rupees}}.',
    BID_CAP_ALREADY_PLACED: 'This ticket has already bid the cap.',
    TICKET_PRIZED: 'This ticket has already won, so it cannot bid again.',
    TICKET_OVERDUE: 'This ticket has an overdue instalment. Pay it to bid.',
    TICKET_PLEDGED: 'This ticket is pledged as surety, so it cannot bid.',
    AUCTION_NOT_OPEN: 'This auction is not open for bids now.',
    AUCTION_ENDED: 'This auction has ended.',
    ADVANCE_BID_NOT_STEP_MULTIPLE: 'Choose a multiple of ₹500, or the cap of {{capPaise, rupees}}.',
    ADVANCE_BID_BELOW_TOP: 'Earlier bids still stand. Choose {{minimumBidPaise, rupees}} or more.',
    ADVANCE_BIDS_CLOSED: 'The room has opened, so advance bids can no longer be changed.',
    TICKET_HAS_PENDING_PAYMENT:
      'A payment on this ticket is waiting for confirmation. Try again once it is decided.',
    TICKET_HAS_UNSETTLED_BID: 'This ticket has a bid in an auction. Try again after the result.',
    OPERATOR_HOLDS_TICKET: 'You hold a ticket in this group, so another operator must do this.',
  },
  alertMessages: {
    advanceBidEntered: {
      title: 'The branch entered your advance bid',
      body: 'Ticket {{ticketNumber}} will bid up to {{maximumDiscountPaise, rupees}} in {{groupCode}}, month {{monthNumber}}. You can change or withdraw this until the room opens.',
    },
  },
  auditMessages: {
    advanceBidEntered:
      'Entered an advance bid on written authority for ticket {{ticketNumber}} of {{groupCode}}, month {{monthNumber}}',
  },
};
