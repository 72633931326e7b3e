export const spreadsheets = {
  errors: {
    SPREADSHEET_EMPTY: 'இந்தக் கோப்பில் படிக்க வரிசைகள் இல்லை. சரியான கோப்புதானா என்று பாருங்கள்.',
    SPREADSHEET_TOO_LARGE:
      'இந்தக் கோப்பு {{maximumMegabytes}} MB-ஐ விடப் பெரியது. இதைப் பிரியுங்கள், அல்லது குறைந்த நாட்களுக்குப் பதிவிறக்குங்கள்.',
    SPREADSHEET_TOO_MANY_ROWS:
      'இந்தக் கோப்பில் {{maximumRowCount}} வரிசைகளுக்கு மேல் உள்ளன. இதைப் பிரியுங்கள், அல்லது குறைந்த நாட்களுக்குப் பதிவிறக்குங்கள்.',
    SPREADSHEET_TOO_COMPLEX:
      'இந்தக் கோப்பு சேதமடைந்துள்ளது அல்லது மிகவும் சிக்கலாக உள்ளது. மீண்டும் பதிவிறக்குங்கள், அல்லது CSV ஆகச் சேமியுங்கள்.',
    SPREADSHEET_IS_PDF: 'இது PDF கோப்பு. Excel அல்லது CSV கோப்பைப் பதிவிறக்கி அதைத் தேர்ந்தெடுங்கள்.',
    SPREADSHEET_PASSWORD_PROTECTED:
      'இந்தக் கோப்புக்குக் கடவுச்சொல் உள்ளது. Excel-இல் File > Info > Protect Workbook > Encrypt with Password திறந்து, கடவுச்சொல்லை அழித்து, ஒரு நகலைச் சேமியுங்கள்.',
    SPREADSHEET_CORRUPT:
      'இந்தக் கோப்பு சேதமடைந்துள்ளது அல்லது விரிதாள் அல்ல. Excel அல்லது CSV ஆக மீண்டும் பதிவிறக்குங்கள்.',
    SPREADSHEET_COLUMNS_MISSING:
      'இந்த நெடுவரிசைகள் கிடைக்கவில்லை: {{columnNames}}. கோப்பின் தலைப்புகளைச் சரிபாருங்கள்.',
    SPREADSHEET_COLUMN_REPEATED:
      '“{{column}}” என்ற பெயரில் இரண்டு நெடுவரிசைகள் உள்ளன. ஒன்றை நீக்குங்கள் அல்லது பெயரை மாற்றுங்கள்.',
    SPREADSHEET_SHEET_AMBIGUOUS:
      'ஒன்றுக்கு மேற்பட்ட தாள்கள் பொருந்துகின்றன: {{sheetNames}}. ஒவ்வொரு தாளையும் தனிக் கோப்பாகச் சேமியுங்கள்.',
    SPREADSHEET_ROW_MALFORMED:
      'வரிசை {{rowNumber}}-இல் மூடாத மேற்கோள் குறி அல்லது மிக நீளமான உரை உள்ளது. அதைத் திருத்துங்கள், அல்லது கோப்பை மீண்டும் பதிவிறக்குங்கள்.',
    SPREADSHEET_DATES_MONTH_FIRST:
      'தேதிகளில் மாதம் முதலில் உள்ளது (வரிசை {{rowNumber}}-இல் “{{value}}”). கோப்பை மீண்டும் பதிவிறக்கி, Excel-இல் சேமிக்காமல் தேர்ந்தெடுங்கள்.',
    CELL_EMPTY: 'வரிசை {{rowNumber}}, {{column}}: இது காலியாக உள்ளது. நிரப்புங்கள்.',
    CELL_TOO_LONG: 'வரிசை {{rowNumber}}, {{column}}: இது மிக நீளமாக உள்ளது. சுருக்குங்கள்.',
    CELL_DUPLICATE:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” முந்தைய வரிசை ஒன்றிலும் உள்ளது. இரண்டில் ஒன்றைத் திருத்துங்கள்.',
    CELL_ABOVE_HEADER:
      'வரிசை {{rowNumber}} தலைப்புகளுக்கு மேலே உள்ளது. அதைத் தலைப்புகளுக்குக் கீழே நகர்த்துங்கள்.',
    CELL_OUTSIDE_TABLE:
      'வரிசை {{rowNumber}}: “{{value}}” கடைசி நெடுவரிசைக்கு வெளியே உள்ளது. கூடுதல் கமா அல்லது கட்டத்தை நீக்குங்கள்.',
    CELL_DATE_INVALID:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” தேதி அல்ல. 31/01/2027 போல நாள், மாதம், ஆண்டு என எழுதுங்கள்.',
    CELL_AMOUNT_INVALID:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” தொகை அல்ல. 42,500.50 போல எழுதுங்கள்.',
    CELL_INTEGER_INVALID:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” என்பதற்குப் பதிலாக 1, 2, 3 போன்ற எண்ணை எழுதுங்கள்.',
    CELL_BOOLEAN_INVALID:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” என்பதற்குப் பதிலாக Yes அல்லது No என்று எழுதுங்கள்.',
    CELL_NAME_INVALID:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” பெயர் அல்ல. மீண்டும் எழுதி, Excel அல்லது CSV UTF-8 ஆகச் சேமியுங்கள்.',
    CELL_PHONE_NUMBER_INVALID:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” என்பதற்குப் பதிலாக 10 இலக்க மொபைல் எண்ணை எழுதுங்கள்.',
    CELL_DIGITS_LOST:
      'வரிசை {{rowNumber}}, {{column}}: Excel இந்த எண்ணை “{{value}}” என்று சுருக்கிவிட்டது. அசல் கோப்பைப் பயன்படுத்துங்கள், அல்லது நெடுவரிசையை Text ஆக மாற்றி எண்ணை மீண்டும் எழுதுங்கள்.',
    CELL_DIRECTION_UNKNOWN:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” வரவா பற்றா என்று தெரியவில்லை. சரிபார்த்து, ஏதாவது ஒன்றை மட்டும் குறியுங்கள்.',
    CELL_STATUS_UNKNOWN:
      'வரிசை {{rowNumber}}, {{column}}: “{{value}}” என்ற நிலை புரியவில்லை. பணம் வந்ததா என்று பார்த்து Success அல்லது Failed என்று எழுதுங்கள்.',
  },
};
