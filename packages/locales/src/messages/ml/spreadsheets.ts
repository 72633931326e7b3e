export const spreadsheets = {
  errors: {
    SPREADSHEET_EMPTY: 'ഈ ഫയലിൽ വായിക്കാൻ വരികളില്ല. ശരിയായ ഫയലാണോ എന്ന് നോക്കുക.',
    SPREADSHEET_TOO_LARGE:
      'ഈ ഫയൽ {{maximumMegabytes}} MB-യിലും വലുതാണ്. ഇത് വിഭജിക്കുക, അല്ലെങ്കിൽ കുറച്ച് ദിവസത്തേത് ഡൗൺലോഡ് ചെയ്യുക.',
    SPREADSHEET_TOO_MANY_ROWS:
      'ഈ ഫയലിൽ {{maximumRowCount}}-ൽ കൂടുതൽ വരികളുണ്ട്. ഇത് വിഭജിക്കുക, അല്ലെങ്കിൽ കുറച്ച് ദിവസത്തേത് ഡൗൺലോഡ് ചെയ്യുക.',
    SPREADSHEET_TOO_COMPLEX:
      'ഈ ഫയൽ കേടായതോ വായിക്കാനാകാത്തത്ര സങ്കീർണമോ ആണ്. വീണ്ടും ഡൗൺലോഡ് ചെയ്യുക, അല്ലെങ്കിൽ CSV ആയി സേവ് ചെയ്യുക.',
    SPREADSHEET_IS_PDF: 'ഇത് PDF ആണ്. Excel അല്ലെങ്കിൽ CSV ഫയൽ ഡൗൺലോഡ് ചെയ്ത് അത് തിരഞ്ഞെടുക്കുക.',
    SPREADSHEET_PASSWORD_PROTECTED:
      'ഈ ഫയലിന് പാസ്‌വേഡുണ്ട്. Excel-ൽ File > Info > Protect Workbook > Encrypt with Password തുറന്ന്, പാസ്‌വേഡ് മായ്ച്ച്, ഒരു പകർപ്പ് സേവ് ചെയ്യുക.',
    SPREADSHEET_CORRUPT:
      'ഈ ഫയൽ കേടായതാണ്, അല്ലെങ്കിൽ സ്പ്രെഡ്ഷീറ്റ് അല്ല. Excel അല്ലെങ്കിൽ CSV ആയി വീണ്ടും ഡൗൺലോഡ് ചെയ്യുക.',
    SPREADSHEET_COLUMNS_MISSING: 'ഈ കോളങ്ങൾ കണ്ടില്ല: {{columnNames}}. ഫയലിലെ തലക്കെട്ടുകൾ നോക്കുക.',
    SPREADSHEET_COLUMN_REPEATED:
      '“{{column}}” എന്ന പേരിൽ രണ്ട് കോളങ്ങളുണ്ട്. ഒന്ന് നീക്കുകയോ പേര് മാറ്റുകയോ ചെയ്യുക.',
    SPREADSHEET_SHEET_AMBIGUOUS:
      'ഒന്നിലധികം ഷീറ്റുകൾ യോജിക്കുന്നു: {{sheetNames}}. ഓരോ ഷീറ്റും വേറെ ഫയലായി സേവ് ചെയ്യുക.',
    SPREADSHEET_ROW_MALFORMED:
      'വരി {{rowNumber}}-ൽ അടയ്ക്കാത്ത ഉദ്ധരണി ചിഹ്നമോ വളരെ നീണ്ട എഴുത്തോ ഉണ്ട്. അത് തിരുത്തുക, അല്ലെങ്കിൽ ഫയൽ വീണ്ടും ഡൗൺലോഡ് ചെയ്യുക.',
    SPREADSHEET_DATES_MONTH_FIRST:
      'തീയതികളിൽ മാസമാണ് ആദ്യം (വരി {{rowNumber}}-ൽ “{{value}}”). ഫയൽ വീണ്ടും ഡൗൺലോഡ് ചെയ്ത്, Excel-ൽ സേവ് ചെയ്യാതെ തിരഞ്ഞെടുക്കുക.',
    CELL_EMPTY: 'വരി {{rowNumber}}, {{column}}: ഇത് ഒഴിഞ്ഞുകിടക്കുന്നു. പൂരിപ്പിക്കുക.',
    CELL_TOO_LONG: 'വരി {{rowNumber}}, {{column}}: ഇതിന് നീളം കൂടുതലാണ്. ചുരുക്കുക.',
    CELL_DUPLICATE:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” മുമ്പുള്ള ഒരു വരിയിലുമുണ്ട്. രണ്ടിലൊന്ന് തിരുത്തുക.',
    CELL_ABOVE_HEADER: 'വരി {{rowNumber}} തലക്കെട്ടുകൾക്ക് മുകളിലാണ്. അത് അവയ്ക്ക് താഴേക്ക് മാറ്റുക.',
    CELL_OUTSIDE_TABLE:
      'വരി {{rowNumber}}: “{{value}}” അവസാന കോളത്തിന് പുറത്താണ്. അധികമുള്ള കോമയോ സെല്ലോ നീക്കുക.',
    CELL_DATE_INVALID:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” തീയതിയല്ല. 31/01/2027 പോലെ ദിവസം ആദ്യം എഴുതുക.',
    CELL_AMOUNT_INVALID: 'വരി {{rowNumber}}, {{column}}: “{{value}}” തുകയല്ല. 42,500.50 പോലെ എഴുതുക.',
    CELL_INTEGER_INVALID:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” എന്നതിന് പകരം 1, 2, 3 പോലുള്ള സംഖ്യ എഴുതുക.',
    CELL_BOOLEAN_INVALID:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” എന്നതിന് പകരം Yes അല്ലെങ്കിൽ No എന്ന് എഴുതുക.',
    CELL_NAME_INVALID:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” പേരല്ല. വീണ്ടും എഴുതി, Excel അല്ലെങ്കിൽ CSV UTF-8 ആയി സേവ് ചെയ്യുക.',
    CELL_PHONE_NUMBER_INVALID:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” എന്നതിന് പകരം 10 അക്ക മൊബൈൽ നമ്പർ എഴുതുക.',
    CELL_DIGITS_LOST:
      'വരി {{rowNumber}}, {{column}}: Excel ഈ നമ്പർ “{{value}}” എന്ന് ചുരുക്കി. യഥാർത്ഥ ഫയൽ ഉപയോഗിക്കുക, അല്ലെങ്കിൽ കോളം Text ആക്കി നമ്പർ വീണ്ടും എഴുതുക.',
    CELL_DIRECTION_UNKNOWN:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” ക്രെഡിറ്റാണോ ഡെബിറ്റാണോ എന്ന് വ്യക്തമല്ല. പരിശോധിച്ച്, ഏതെങ്കിലും ഒന്ന് മാത്രം എഴുതുക.',
    CELL_STATUS_UNKNOWN:
      'വരി {{rowNumber}}, {{column}}: “{{value}}” എന്ന സ്ഥിതി മനസ്സിലായില്ല. പേയ്മെന്റ് പരിശോധിച്ച് Success അല്ലെങ്കിൽ Failed എന്ന് എഴുതുക.',
  },
};
