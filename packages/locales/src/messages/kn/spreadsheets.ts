export const spreadsheets = {
  errors: {
    SPREADSHEET_EMPTY: 'ಈ ಫೈಲ್‌ನಲ್ಲಿ ಓದಲು ಸಾಲುಗಳಿಲ್ಲ. ಸರಿಯಾದ ಫೈಲ್ ಆರಿಸಿದ್ದೀರಾ ಎಂದು ನೋಡಿ.',
    SPREADSHEET_TOO_LARGE:
      'ಈ ಫೈಲ್ {{maximumMegabytes}} MB ಗಿಂತ ದೊಡ್ಡದಿದೆ. ಇದನ್ನು ಭಾಗ ಮಾಡಿ, ಅಥವಾ ಕಡಿಮೆ ದಿನಗಳಿಗೆ ಡೌನ್‌ಲೋಡ್ ಮಾಡಿ.',
    SPREADSHEET_TOO_MANY_ROWS:
      'ಈ ಫೈಲ್‌ನಲ್ಲಿ {{maximumRowCount}} ಕ್ಕಿಂತ ಹೆಚ್ಚು ಸಾಲುಗಳಿವೆ. ಇದನ್ನು ಭಾಗ ಮಾಡಿ, ಅಥವಾ ಕಡಿಮೆ ದಿನಗಳಿಗೆ ಡೌನ್‌ಲೋಡ್ ಮಾಡಿ.',
    SPREADSHEET_TOO_COMPLEX:
      'ಈ ಫೈಲ್ ಹಾಳಾಗಿದೆ ಅಥವಾ ಓದಲಾಗದಷ್ಟು ಸಂಕೀರ್ಣವಾಗಿದೆ. ಮತ್ತೆ ಡೌನ್‌ಲೋಡ್ ಮಾಡಿ, ಅಥವಾ CSV ಆಗಿ ಸೇವ್ ಮಾಡಿ.',
    SPREADSHEET_IS_PDF: 'ಇದು PDF. Excel ಅಥವಾ CSV ಫೈಲ್ ಡೌನ್‌ಲೋಡ್ ಮಾಡಿ ಅದನ್ನು ಆರಿಸಿ.',
    SPREADSHEET_PASSWORD_PROTECTED:
      'ಈ ಫೈಲ್‌ಗೆ ಪಾಸ್‌ವರ್ಡ್ ಇದೆ. Excel ನಲ್ಲಿ File > Info > Protect Workbook > Encrypt with Password ತೆರೆದು, ಪಾಸ್‌ವರ್ಡ್ ಅಳಿಸಿ, ಒಂದು ಪ್ರತಿ ಸೇವ್ ಮಾಡಿ.',
    SPREADSHEET_CORRUPT: 'ಈ ಫೈಲ್ ಹಾಳಾಗಿದೆ ಅಥವಾ ಸ್ಪ್ರೆಡ್‌ಶೀಟ್ ಅಲ್ಲ. Excel ಅಥವಾ CSV ಆಗಿ ಮತ್ತೆ ಡೌನ್‌ಲೋಡ್ ಮಾಡಿ.',
    SPREADSHEET_COLUMNS_MISSING: 'ಈ ಕಾಲಂಗಳು ಸಿಗಲಿಲ್ಲ: {{columnNames}}. ಫೈಲ್‌ನ ಶೀರ್ಷಿಕೆಗಳನ್ನು ನೋಡಿ.',
    SPREADSHEET_COLUMN_REPEATED: '“{{column}}” ಹೆಸರಿನ ಎರಡು ಕಾಲಂಗಳಿವೆ. ಒಂದನ್ನು ತೆಗೆಯಿರಿ ಅಥವಾ ಹೆಸರು ಬದಲಿಸಿ.',
    SPREADSHEET_SHEET_AMBIGUOUS:
      'ಒಂದಕ್ಕಿಂತ ಹೆಚ್ಚು ಶೀಟ್‌ಗಳು ಹೊಂದುತ್ತಿವೆ: {{sheetNames}}. ಪ್ರತಿ ಶೀಟನ್ನು ಬೇರೆ ಫೈಲ್ ಆಗಿ ಸೇವ್ ಮಾಡಿ.',
    SPREADSHEET_ROW_MALFORMED:
      'ಸಾಲು {{rowNumber}} ರಲ್ಲಿ ಮುಚ್ಚದ ಉದ್ಧರಣ ಚಿಹ್ನೆ ಅಥವಾ ತುಂಬಾ ಉದ್ದದ ಬರಹ ಇದೆ. ಅದನ್ನು ಸರಿಪಡಿಸಿ, ಅಥವಾ ಫೈಲ್ ಮತ್ತೆ ಡೌನ್‌ಲೋಡ್ ಮಾಡಿ.',
    SPREADSHEET_DATES_MONTH_FIRST:
      'ದಿನಾಂಕಗಳಲ್ಲಿ ತಿಂಗಳು ಮೊದಲಿದೆ (ಸಾಲು {{rowNumber}} ರಲ್ಲಿ “{{value}}”). ಫೈಲ್ ಮತ್ತೆ ಡೌನ್‌ಲೋಡ್ ಮಾಡಿ, Excel ನಲ್ಲಿ ಸೇವ್ ಮಾಡದೆ ಆರಿಸಿ.',
    CELL_EMPTY: 'ಸಾಲು {{rowNumber}}, {{column}}: ಇದು ಖಾಲಿ ಇದೆ. ಭರ್ತಿ ಮಾಡಿ.',
    CELL_TOO_LONG: 'ಸಾಲು {{rowNumber}}, {{column}}: ಇದು ತುಂಬಾ ಉದ್ದವಿದೆ. ಚಿಕ್ಕದಾಗಿಸಿ.',
    CELL_DUPLICATE:
      'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಹಿಂದಿನ ಒಂದು ಸಾಲಿನಲ್ಲೂ ಇದೆ. ಎರಡರಲ್ಲಿ ಒಂದನ್ನು ಸರಿಪಡಿಸಿ.',
    CELL_ABOVE_HEADER: 'ಸಾಲು {{rowNumber}} ಶೀರ್ಷಿಕೆಗಳ ಮೇಲಿದೆ. ಅದನ್ನು ಅವುಗಳ ಕೆಳಗೆ ಸರಿಸಿ.',
    CELL_OUTSIDE_TABLE:
      'ಸಾಲು {{rowNumber}}: “{{value}}” ಕೊನೆಯ ಕಾಲಂನ ಆಚೆ ಇದೆ. ಹೆಚ್ಚುವರಿ ಕಾಮಾ ಅಥವಾ ಸೆಲ್ ತೆಗೆಯಿರಿ.',
    CELL_DATE_INVALID:
      'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ದಿನಾಂಕವಲ್ಲ. 31/01/2027 ರಂತೆ ದಿನವನ್ನು ಮೊದಲು ಬರೆಯಿರಿ.',
    CELL_AMOUNT_INVALID: 'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಮೊತ್ತವಲ್ಲ. 42,500.50 ರಂತೆ ಬರೆಯಿರಿ.',
    CELL_INTEGER_INVALID:
      'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಬದಲು 1, 2, 3 ರಂತಹ ಸಂಖ್ಯೆ ಬರೆಯಿರಿ.',
    CELL_BOOLEAN_INVALID: 'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಬದಲು Yes ಅಥವಾ No ಬರೆಯಿರಿ.',
    CELL_NAME_INVALID:
      'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಹೆಸರಲ್ಲ. ಮತ್ತೆ ಬರೆದು, Excel ಅಥವಾ CSV UTF-8 ಆಗಿ ಸೇವ್ ಮಾಡಿ.',
    CELL_PHONE_NUMBER_INVALID:
      'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಬದಲು 10 ಅಂಕಿಯ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಬರೆಯಿರಿ.',
    CELL_DIGITS_LOST:
      'ಸಾಲು {{rowNumber}}, {{column}}: Excel ಈ ಸಂಖ್ಯೆಯನ್ನು “{{value}}” ಎಂದು ಚಿಕ್ಕದಾಗಿಸಿದೆ. ಮೂಲ ಫೈಲ್ ಬಳಸಿ, ಅಥವಾ ಕಾಲಂ ಅನ್ನು Text ಮಾಡಿ ಸಂಖ್ಯೆಯನ್ನು ಮತ್ತೆ ಬರೆಯಿರಿ.',
    CELL_DIRECTION_UNKNOWN:
      'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಜಮೆಯೋ ಖರ್ಚೋ ಎಂದು ತಿಳಿಯುತ್ತಿಲ್ಲ. ಪರಿಶೀಲಿಸಿ, ಯಾವುದಾದರೂ ಒಂದನ್ನು ಮಾತ್ರ ಬರೆಯಿರಿ.',
    CELL_STATUS_UNKNOWN:
      'ಸಾಲು {{rowNumber}}, {{column}}: “{{value}}” ಎಂಬ ಸ್ಥಿತಿ ಅರ್ಥವಾಗಲಿಲ್ಲ. ಪಾವತಿ ಪರಿಶೀಲಿಸಿ Success ಅಥವಾ Failed ಬರೆಯಿರಿ.',
  },
};
