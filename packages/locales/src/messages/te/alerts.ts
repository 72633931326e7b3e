export const alerts = {
  title: 'నోటిఫికేషన్లు',
  unread: 'కొత్తది',
  markAllRead: 'అన్నీ చదివినట్లు గుర్తించండి',
  settings: 'నోటిఫికేషన్ సెట్టింగ్స్',
  todayAt: 'ఈరోజు, {{createdAt, time}}',
  empty: {
    title: 'ఇంకా నోటిఫికేషన్లు లేవు',
    message: 'గడువు తేదీలు, వేలం ఫలితాలు, రసీదులు ఇక్కడ కనిపిస్తాయి.',
  },
  unknown: {
    title: 'మీ ఖాతాలో కొత్త సమాచారం',
    body: 'దీన్ని చదవడానికి యాప్‌ను అప్‌డేట్ చేయండి.',
  },
  prompt: {
    title: 'వాయిదా, వేలం ఏదీ మిస్ కావద్దు',
    message: 'నోటిఫికేషన్లు అనుమతిస్తే సమయానికి చెబుతాం.',
    allow: 'ఆన్ చేయండి',
    postpone: 'ఇప్పుడు వద్దు',
  },
  reminder: {
    dueTomorrow: 'రేపు {{amountPaise, rupees}} చెల్లించాలి',
    dueToday: 'నేటి {{amountPaise, rupees}} చెల్లించారా?',
    graceEndsTomorrow: 'రేపటిలోగా {{amountPaise, rupees}} చెల్లించకపోతే గడువు దాటుతుంది',
    body: '{{planName}}, టికెట్ {{ticketNumber}}. ఇప్పటికే చెల్లించి ఉంటే పట్టించుకోకండి.',
  },
  alertMessages: {
    instalmentDueSoon: {
      title: '{{dueDate, shortDate}}న {{amountPaise, rupees}} చెల్లించాలి',
      body: '{{planName}}, టికెట్ {{ticketNumber}} వాయిదా ఇప్పుడే చెల్లించవచ్చు.',
    },
    instalmentDueToday: {
      title: 'ఈరోజు {{amountPaise, rupees}} చెల్లించాలి',
      body: '{{planName}}, టికెట్ {{ticketNumber}} వాయిదా చెల్లించండి.',
    },
    instalmentOverdue: {
      title: 'గడువు దాటింది: {{amountPaise, rupees}} చెల్లించండి',
      body: '{{planName}}, టికెట్ {{ticketNumber}} వాయిదా {{dueDate, shortDate}} నుంచి బకాయి ఉంది.',
    },
  },
};
