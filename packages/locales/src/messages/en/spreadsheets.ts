export const spreadsheets = {
  errors: {
    SPREADSHEET_EMPTY: 'This file has no rows to read. Check that you picked the right file.',
    SPREADSHEET_TOO_LARGE:
      'This file is larger than {{maximumMegabytes}} MB. Split it, or download a shorter period.',
    SPREADSHEET_TOO_MANY_ROWS:
      'This file has more than {{maximumRowCount}} rows. Split it, or download a shorter period.',
    SPREADSHEET_TOO_COMPLEX:
      'This file is damaged or too complex to read. Download it again, or save it as CSV.',
    SPREADSHEET_IS_PDF: 'This is a PDF. Download the Excel or CSV version and pick that.',
    SPREADSHEET_PASSWORD_PROTECTED:
      'This file has a password. In Excel, open File > Info > Protect Workbook > Encrypt with Password, clear the password and save a copy.',
    SPREADSHEET_CORRUPT:
      'This file is damaged or is not a spreadsheet. Download it again as Excel or CSV.',
    SPREADSHEET_COLUMNS_MISSING:
      'We could not find these columns: {{columnNames}}. Check the headings in the file.',
    SPREADSHEET_COLUMN_REPEATED: 'Two columns are named “{{column}}”. Remove or rename one.',
    SPREADSHEET_SHEET_AMBIGUOUS:
      'More than one sheet looks right: {{sheetNames}}. Save each sheet as a separate file.',
    SPREADSHEET_ROW_MALFORMED:
      'Row {{rowNumber}} has a quotation mark that is not closed, or text that is too long. Correct it, or download the file again.',
    SPREADSHEET_DATES_MONTH_FIRST:
      'The dates have the month first, such as “{{value}}” in row {{rowNumber}}. Download the file again and pick it without saving it in Excel.',
    CELL_EMPTY: 'Row {{rowNumber}}, {{column}}: this is empty. Fill it in.',
    CELL_TOO_LONG: 'Row {{rowNumber}}, {{column}}: this is too long. Shorten it.',
    CELL_DUPLICATE:
      'Row {{rowNumber}}, {{column}}: “{{value}}” is in an earlier row too. Correct one of them.',
    CELL_ABOVE_HEADER: 'Row {{rowNumber}} is above the column headings. Move it below them.',
    CELL_OUTSIDE_TABLE:
      'Row {{rowNumber}}: “{{value}}” is past the last column. Remove the extra comma or cell from this row.',
    CELL_DATE_INVALID:
      'Row {{rowNumber}}, {{column}}: “{{value}}” is not a date. Write the day first, like 31/01/2027.',
    CELL_AMOUNT_INVALID:
      'Row {{rowNumber}}, {{column}}: “{{value}}” is not an amount. Write it like 42,500.50.',
    CELL_INTEGER_INVALID:
      'Row {{rowNumber}}, {{column}}: replace “{{value}}” with a number such as 1, 2 or 3.',
    CELL_BOOLEAN_INVALID: 'Row {{rowNumber}}, {{column}}: replace “{{value}}” with Yes or No.',
    CELL_NAME_INVALID:
      'Row {{rowNumber}}, {{column}}: “{{value}}” is not a name. Type it again and save as Excel or CSV UTF-8.',
    CELL_PHONE_NUMBER_INVALID:
      'Row {{rowNumber}}, {{column}}: replace “{{value}}” with a 10-digit mobile number.',
    CELL_DIGITS_LOST:
      'Row {{rowNumber}}, {{column}}: Excel shortened this number to “{{value}}”. Use the original file, or format the column as Text and type the number again.',
    CELL_DIRECTION_UNKNOWN:
      'Row {{rowNumber}}, {{column}}: we cannot tell whether “{{value}}” is a credit or a debit. Check it and mark the row as only one of them.',
    CELL_STATUS_UNKNOWN:
      'Row {{rowNumber}}, {{column}}: we do not know the status “{{value}}”. Check the payment and write Success or Failed.',
  },
};
