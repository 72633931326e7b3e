export const documents = {
  title: 'Document',
  page: 'Page {{pageNumber}} of {{pageCount}}',
  letterhead: 'GSTIN {{gstNumber}} · Helpline {{helplineNumber}}',
  saveToPhone: 'Save to phone',
  saved: 'Saved to your phone',
  reloadImage: 'Tap to load again',
  noPreview: {
    title: 'This file cannot be shown here',
    message: 'Share or save it, then open it in another app.',
  },
  upload: {
    choose: 'Choose a file',
    kinds: {
      pdf: 'PDF',
      pdfOrImage: 'PDF or photo',
      spreadsheet: 'Excel or CSV',
    },
    progress: 'Uploading, {{percent}}%',
    done: 'Uploaded',
    replace: 'Replace',
    missing: 'Please add this file',
    incomplete: 'This file has not been uploaded yet',
  },
};
