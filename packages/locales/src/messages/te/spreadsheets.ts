export const spreadsheets = {
  errors: {
    SPREADSHEET_EMPTY: 'ఈ ఫైల్‌లో చదవడానికి వరుసలు లేవు. సరైన ఫైల్ ఎంచుకున్నారో చూడండి.',
    SPREADSHEET_TOO_LARGE:
      'ఈ ఫైల్ {{maximumMegabytes}} MB కంటే పెద్దది. దీన్ని విడగొట్టండి, లేదా తక్కువ రోజులకు డౌన్‌లోడ్ చేయండి.',
    SPREADSHEET_TOO_MANY_ROWS:
      'ఈ ఫైల్‌లో {{maximumRowCount}} కంటే ఎక్కువ వరుసలు ఉన్నాయి. దీన్ని విడగొట్టండి, లేదా తక్కువ రోజులకు డౌన్‌లోడ్ చేయండి.',
    SPREADSHEET_TOO_COMPLEX: 'ఈ ఫైల్ పాడైంది లేదా చదవలేనంత క్లిష్టంగా ఉంది. మళ్లీ డౌన్‌లోడ్ చేయండి, లేదా CSVగా సేవ్ చేయండి.',
    SPREADSHEET_IS_PDF: 'ఇది PDF. Excel లేదా CSV ఫైల్ డౌన్‌లోడ్ చేసి దాన్ని ఎంచుకోండి.',
    SPREADSHEET_PASSWORD_PROTECTED:
      'ఈ ఫైల్‌కు పాస్‌వర్డ్ ఉంది. Excelలో File > Info > Protect Workbook > Encrypt with Password తెరిచి, పాస్‌వర్డ్ తీసేసి, ఒక కాపీ సేవ్ చేయండి.',
    SPREADSHEET_CORRUPT: 'ఈ ఫైల్ పాడైంది లేదా స్ప్రెడ్‌షీట్ కాదు. Excel లేదా CSVగా మళ్లీ డౌన్‌లోడ్ చేయండి.',
    SPREADSHEET_COLUMNS_MISSING: 'ఈ కాలమ్‌లు కనబడలేదు: {{columnNames}}. ఫైల్‌లోని శీర్షికలు చూడండి.',
    SPREADSHEET_COLUMN_REPEATED: '“{{column}}” పేరుతో రెండు కాలమ్‌లు ఉన్నాయి. ఒకదాన్ని తీసేయండి లేదా పేరు మార్చండి.',
    SPREADSHEET_SHEET_AMBIGUOUS:
      'ఒకటి కంటే ఎక్కువ షీట్‌లు సరిపోతున్నాయి: {{sheetNames}}. ప్రతి షీట్‌ను విడి ఫైల్‌గా సేవ్ చేయండి.',
    SPREADSHEET_ROW_MALFORMED:
      'వరుస {{rowNumber}}లో మూయని కొటేషన్ గుర్తు లేదా చాలా పొడవైన టెక్స్ట్ ఉంది. దాన్ని సరిచేయండి, లేదా ఫైల్ మళ్లీ డౌన్‌లోడ్ చేయండి.',
    SPREADSHEET_DATES_MONTH_FIRST:
      'తేదీల్లో నెల ముందు ఉంది (వరుస {{rowNumber}}లో “{{value}}”). ఫైల్ మళ్లీ డౌన్‌లోడ్ చేసి, Excelలో సేవ్ చేయకుండా ఎంచుకోండి.',
    CELL_EMPTY: 'వరుస {{rowNumber}}, {{column}}: ఇది ఖాళీగా ఉంది. నింపండి.',
    CELL_TOO_LONG: 'వరుస {{rowNumber}}, {{column}}: ఇది చాలా పొడవుగా ఉంది. తగ్గించండి.',
    CELL_DUPLICATE:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” ఇంతకు ముందు వరుసలో కూడా ఉంది. రెండింటిలో ఒకదాన్ని సరిచేయండి.',
    CELL_ABOVE_HEADER: 'వరుస {{rowNumber}} శీర్షికల పైన ఉంది. దాన్ని వాటి కిందికి జరపండి.',
    CELL_OUTSIDE_TABLE: 'వరుస {{rowNumber}}: “{{value}}” చివరి కాలమ్ దాటి ఉంది. అదనపు కామా లేదా సెల్ తీసేయండి.',
    CELL_DATE_INVALID:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” తేదీ కాదు. 31/01/2027 లాగా రోజును ముందు రాయండి.',
    CELL_AMOUNT_INVALID:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” సరైన మొత్తం కాదు. 42,500.50 లాగా రాయండి.',
    CELL_INTEGER_INVALID:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” బదులు 1, 2, 3 లాంటి సంఖ్య రాయండి.',
    CELL_BOOLEAN_INVALID: 'వరుస {{rowNumber}}, {{column}}: “{{value}}” బదులు Yes లేదా No రాయండి.',
    CELL_NAME_INVALID:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” పేరు కాదు. మళ్లీ రాసి, Excel లేదా CSV UTF-8గా సేవ్ చేయండి.',
    CELL_PHONE_NUMBER_INVALID:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” బదులు 10 అంకెల మొబైల్ నంబర్ రాయండి.',
    CELL_DIGITS_LOST:
      'వరుస {{rowNumber}}, {{column}}: Excel ఈ నంబర్‌ను “{{value}}”గా కుదించింది. అసలు ఫైల్ వాడండి, లేదా కాలమ్‌ను Textగా మార్చి నంబర్ మళ్లీ రాయండి.',
    CELL_DIRECTION_UNKNOWN:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” క్రెడిటో డెబిటో తెలియడం లేదు. సరిచూసి, ఏదో ఒకటి మాత్రమే రాయండి.',
    CELL_STATUS_UNKNOWN:
      'వరుస {{rowNumber}}, {{column}}: “{{value}}” అనే స్థితి అర్థం కాలేదు. చెల్లింపును సరిచూసి Success లేదా Failed రాయండి.',
  },
};
