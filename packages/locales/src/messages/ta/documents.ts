export const documents = {
  title: 'ஆவணம்',
  page: 'பக்கம் {{pageNumber}} / {{pageCount}}',
  letterhead: 'GSTIN {{gstNumber}} · உதவி எண் {{helplineNumber}}',
  saveToPhone: 'பதிவிறக்கு',
  saved: 'ஃபோனில் சேமிக்கப்பட்டது',
  reloadImage: 'மீண்டும் ஏற்றத் தொடுங்கள்',
  noPreview: {
    title: 'இந்தக் கோப்பை இங்கே காட்ட முடியாது',
    message: 'இதைப் பகிர்ந்து அல்லது சேமித்து, வேறு செயலியில் திறங்கள்.',
  },
  upload: {
    choose: 'கோப்பைத் தேர்ந்தெடுங்கள்',
    kinds: {
      pdf: 'PDF கோப்பு',
      pdfOrImage: 'PDF அல்லது புகைப்படம்',
      spreadsheet: 'Excel அல்லது CSV',
    },
    progress: 'பதிவேறுகிறது, {{percent}}%',
    done: 'பதிவேறியது',
    replace: 'மாற்று',
    missing: 'இந்தக் கோப்பைச் சேருங்கள்',
    incomplete: 'இந்தக் கோப்பு இன்னும் பதிவேறவில்லை',
  },
};
