export const dashboard = {
  greeting: {
    welcome: 'స్వాగతం',
    morning: 'శుభోదయం',
    afternoon: 'నమస్కారం',
    evening: 'శుభ సాయంత్రం',
  },
  alerts: 'నోటిఫికేషన్లు, చదవనివి {{unreadAlertCount}}',
  totalSavings: 'మొత్తం పొదుపు',
  invested: 'పెట్టుబడి',
  dividendsEarned: 'వచ్చిన డివిడెండ్',
  support: 'సహాయం',
  branches: 'బ్రాంచ్‌లు',
  getReady: 'చేరడానికి సిద్ధం కండి',
  rooted: {
    title: 'ఈ ఫోన్‌లో చెల్లించలేరు, పాట పాడలేరు',
    message: 'ఇది రూట్ చేసినట్లు ఉంది. బ్రాంచ్‌లో చెల్లించండి. పాట కోసం వేలానికి ముందు సంతకం చేసిన లేఖను బ్రాంచ్‌లో ఇవ్వండి.',
  },
  payments: {
    overdue: '{{amountPaise, rupees}} గడువు దాటింది',
    dueToday: '{{amountPaise, rupees}} ఈరోజు చెల్లించాలి',
    dueOn: '{{amountPaise, rupees}}, గడువు {{dueDate, shortDate}}',
    upcoming: '{{dueDate, shortDate}} నాడు {{amountPaise, rupees}} వరకు',
    active: 'నడుస్తోంది',
    joining: 'చేరడానికి',
  },
  suretyPending: 'మీరు గెలిచారు. తర్వాతి దశ చూడండి',
  payouts: {
    title: 'మీకు రావాల్సినవి',
    prize: '{{amountPaise, rupees}} ప్రైజ్ మొత్తం, GST తీయక ముందు',
    refund: '{{amountPaise, rupees}} రీఫండ్',
  },
};
