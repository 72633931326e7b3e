export const support = {
  tollFree: '{{companyName}} · Toll-free',
  chatGreeting: 'Hello, I am {{name}} ({{phone}}). I need help with my chit.',
  fraudWarning: 'We never call or message to ask for your OTP or UPI PIN.',
  topics: {
    basics: 'How a chit works',
    payments: 'Paying',
    auctions: 'Auctions and prizes',
    account: 'Your account',
  },
  faqs: {
    chit: {
      question: 'What is a chit?',
      answer:
        'A group saves together. In a ₹5 lakh chit, 50 members each pay up to ₹10,000 a month for 50 months. Every month, the member who offers the largest discount takes the prize. Everyone wins once, and everyone pays until the last month.',
    },
    dividend: {
      question: 'How is my dividend worked out?',
      answer:
        'The winner’s discount, less the company’s commission, is shared by all tickets. A discount of ₹75,000, less ₹25,000 commission, gives 50 tickets ₹1,000 each. Your next instalment falls by that much. Future dividends are not guaranteed.',
    },
    statuses: {
      question: 'What do NPS, SB and PS mean?',
      answer:
        'NPS: your ticket has not won yet, and can bid. SB: it has won, and the branch needs your surety. PS: your surety is accepted, and the ticket cannot bid again.',
    },
    safety: {
      question: 'How can I check that my group is registered?',
      answer:
        'Open the chit in My Chits. You will find its registration number, the government’s sanction (PSO), the permission to start (CC) and the company’s security deposit (FDR). Your state’s Registrar of Chits can confirm them. A chit is not a bank deposit, and has no deposit insurance.',
    },
    pending: {
      question: 'I have paid. Why does it show Pending?',
      answer:
        'The branch confirms a payment when the money reaches the company’s bank account. Do not pay again. To speed it up, open the payment and enter the 12-digit reference (UTR) from your UPI app.',
    },
    failed: {
      question: 'Money left my bank, but the payment failed. What now?',
      answer:
        'A payment that is not confirmed in 24 hours shows Failed, but the branch can still confirm it. Open it and enter the UTR. If the money never reached us, give that UTR to your bank.',
    },
    upiLimit: {
      question: 'What if my instalment is above the UPI limit?',
      answer:
        'Pay it in parts, or choose bank transfer on the payment screen. The branch also takes cheques, and cash below ₹2 lakh a day. Every confirmed payment has a receipt in the app.',
    },
    late: {
      question: 'What happens if I pay late?',
      answer:
        'You have 5 days after the due date. Then the instalment is overdue, and the ticket cannot bid until your payment is confirmed. A ticket that has not won can also get a removal notice. Pay within 7 days of that notice to keep it.',
    },
    cannotBid: {
      question: 'Why can’t I bid?',
      answer:
        'A ticket cannot bid if it has already won, is pledged, or is overdue. A pending payment does not clear an overdue instalment, so pay well before the auction. You also need internet, and a phone that is not rooted.',
    },
    absent: {
      question: 'What if I cannot attend the auction?',
      answer:
        'Open the auction before it starts, and set an advance bid: the largest discount that you will give. The app bids for you, up to that amount. You get your dividend whether or not you attend.',
    },
    tie: {
      question: 'What if there is a tie, or nobody bids?',
      answer:
        'When several tickets bid the cap, a draw picks one. When nobody bids, the draw is among all tickets that could bid, and the discount is only the commission. Operators cannot choose the winner.',
    },
    prize: {
      question: 'I won. When do I get the money?',
      answer:
        'First give surety for your later instalments: guarantors, a deposit, gold, property or another ticket. Once it is accepted, the prize goes to your verified bank account, less GST on the commission and any overdue instalments. Your chit shows each step and how long payment takes.',
    },
    joining: {
      question: 'What do I need to join?',
      answer:
        'You must be 18 or older, with verified KYC (ID, PAN and a selfie) and a bank account. For a new group you pay the first instalment. For a vacant ticket you pay all instalments so far, less their dividends.',
    },
    leaving: {
      question: 'Can I leave a chit before it ends?',
      answer:
        'If your ticket has not won, is not pledged and has no dues, you can transfer it in Service requests. If you stop paying and are removed, you lose the dividends. Your money, less a fee, comes back only when the ticket is taken again or the chit ends.',
    },
    lostSim: {
      question: 'My number has changed, or I lost my SIM. What do I do?',
      answer:
        'If you are still signed in, ask for a number change in Service requests. If not, visit a branch with your original ID and your new phone. Do not make a second account with the new number.',
    },
  },
  branches: {
    locate: 'Use my location',
    position: {
      unknown: 'See which branch is nearest. Your location stays on this phone.',
      denied: 'Location is not allowed, so distances are not shown. You can allow it in Settings.',
      unavailable: 'We could not find your location. Check that location is turned on.',
    },
    distance: '{{kilometers}} km',
    nearest: 'Nearest · {{kilometers}} km',
    directions: 'Directions',
    noMapApp: 'No app on this phone can open the map.',
    empty: 'No branches are listed yet',
  },
};
