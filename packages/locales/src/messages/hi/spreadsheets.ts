export const spreadsheets = {
  errors: {
    SPREADSHEET_EMPTY: 'इस फ़ाइल में पढ़ने के लिए कोई पंक्ति नहीं है। देखें कि आपने सही फ़ाइल चुनी है।',
    SPREADSHEET_TOO_LARGE:
      'यह फ़ाइल {{maximumMegabytes}} MB से बड़ी है। इसे हिस्सों में बाँटें, या कम दिनों की फ़ाइल डाउनलोड करें।',
    SPREADSHEET_TOO_MANY_ROWS:
      'इस फ़ाइल में {{maximumRowCount}} से ज़्यादा पंक्तियाँ हैं। इसे हिस्सों में बाँटें, या कम दिनों की फ़ाइल डाउनलोड करें।',
    SPREADSHEET_TOO_COMPLEX:
      'यह फ़ाइल खराब है या इतनी जटिल है कि पढ़ी नहीं जा सकी। इसे फिर से डाउनलोड करें, या CSV में सेव करें।',
    SPREADSHEET_IS_PDF: 'यह PDF है। Excel या CSV फ़ाइल डाउनलोड करके उसे चुनें।',
    SPREADSHEET_PASSWORD_PROTECTED:
      'इस फ़ाइल पर पासवर्ड है। Excel में File > Info > Protect Workbook > Encrypt with Password खोलें, पासवर्ड मिटाएँ और एक कॉपी सेव करें।',
    SPREADSHEET_CORRUPT: 'यह फ़ाइल खराब है या स्प्रेडशीट नहीं है। इसे Excel या CSV में फिर से डाउनलोड करें।',
    SPREADSHEET_COLUMNS_MISSING: 'ये कॉलम नहीं मिले: {{columnNames}}। फ़ाइल में कॉलम के नाम जाँचें।',
    SPREADSHEET_COLUMN_REPEATED: 'दो कॉलम का नाम “{{column}}” है। एक को हटाएँ या उसका नाम बदलें।',
    SPREADSHEET_SHEET_AMBIGUOUS:
      'एक से ज़्यादा शीट सही लग रही हैं: {{sheetNames}}। हर शीट को अलग फ़ाइल में सेव करें।',
    SPREADSHEET_ROW_MALFORMED:
      'पंक्ति {{rowNumber}} में उद्धरण चिह्न बंद नहीं है, या लिखा हुआ बहुत लंबा है। इसे ठीक करें, या फ़ाइल फिर से डाउनलोड करें।',
    SPREADSHEET_DATES_MONTH_FIRST:
      'तारीखों में महीना पहले लिखा है, जैसे पंक्ति {{rowNumber}} में “{{value}}”। फ़ाइल फिर से डाउनलोड करें और Excel में सेव किए बिना चुनें।',
    CELL_EMPTY: 'पंक्ति {{rowNumber}}, {{column}}: यह खाली है। इसे भरें।',
    CELL_TOO_LONG: 'पंक्ति {{rowNumber}}, {{column}}: यह बहुत लंबा है। इसे छोटा करें।',
    CELL_DUPLICATE:
      'पंक्ति {{rowNumber}}, {{column}}: “{{value}}” पहले की एक पंक्ति में भी है। दोनों में से एक को ठीक करें।',
    CELL_ABOVE_HEADER: 'पंक्ति {{rowNumber}} कॉलम के नामों से ऊपर है। इसे उनके नीचे ले जाएँ।',
    CELL_OUTSIDE_TABLE:
      'पंक्ति {{rowNumber}}: “{{value}}” आखिरी कॉलम के बाहर है। इस पंक्ति से फ़ालतू कॉमा या सेल हटाएँ।',
    CELL_DATE_INVALID:
      'पंक्ति {{rowNumber}}, {{column}}: “{{value}}” तारीख नहीं है। दिन पहले लिखें, जैसे 31/01/2027।',
    CELL_AMOUNT_INVALID:
      'पंक्ति {{rowNumber}}, {{column}}: “{{value}}” रकम नहीं है। ऐसे लिखें: 42,500.50।',
    CELL_INTEGER_INVALID:
      'पंक्ति {{rowNumber}}, {{column}}: “{{value}}” की जगह 1, 2 या 3 जैसी संख्या लिखें।',
    CELL_BOOLEAN_INVALID: 'पंक्ति {{rowNumber}}, {{column}}: “{{value}}” की जगह Yes या No लिखें।',
    CELL_NAME_INVALID:
      'पंक्ति {{rowNumber}}, {{column}}: “{{value}}” नाम नहीं है। इसे फिर से लिखें और Excel या CSV UTF-8 में सेव करें।',
    CELL_PHONE_NUMBER_INVALID:
      'पंक्ति {{rowNumber}}, {{column}}: “{{value}}” की जगह 10 अंकों का मोबाइल नंबर लिखें।',
    CELL_DIGITS_LOST:
      'पंक्ति {{rowNumber}}, {{column}}: Excel ने इस नंबर को छोटा करके “{{value}}” बना दिया है। मूल फ़ाइल लें, या कॉलम को Text बनाकर नंबर फिर से लिखें।',
    CELL_DIRECTION_UNKNOWN:
      'पंक्ति {{rowNumber}}, {{column}}: पता नहीं चलता कि “{{value}}” जमा है या निकासी। जाँचकर पंक्ति में कोई एक ही लिखें।',
    CELL_STATUS_UNKNOWN:
      'पंक्ति {{rowNumber}}, {{column}}: स्थिति “{{value}}” समझ नहीं आई। भुगतान जाँचकर Success या Failed लिखें।',
  },
};
