export const documents = {
  title: 'పత్రం',
  page: 'పేజీ {{pageNumber}} / {{pageCount}}',
  letterhead: 'GSTIN {{gstNumber}} · హెల్ప్‌లైన్ {{helplineNumber}}',
  saveToPhone: 'ఫోన్‌లో సేవ్ చేయండి',
  saved: 'మీ ఫోన్‌లో సేవ్ అయింది',
  reloadImage: 'మళ్లీ లోడ్ చేయడానికి నొక్కండి',
  noPreview: {
    title: 'ఈ ఫైల్‌ను ఇక్కడ చూపలేం',
    message: 'దీన్ని షేర్ లేదా సేవ్ చేసి, వేరే యాప్‌లో తెరవండి.',
  },
  upload: {
    choose: 'ఫైల్ ఎంచుకోండి',
    kinds: {
      pdf: 'PDF ఫైల్',
      pdfOrImage: 'PDF లేదా ఫోటో',
      spreadsheet: 'Excel లేదా CSV',
    },
    progress: 'అప్‌లోడ్ అవుతోంది, {{percent}}%',
    done: 'అప్‌లోడ్ అయింది',
    replace: 'మార్చండి',
    missing: 'ఈ ఫైల్‌ను జోడించండి',
    incomplete: 'ఈ ఫైల్ ఇంకా అప్‌లోడ్ కాలేదు',
  },
};
