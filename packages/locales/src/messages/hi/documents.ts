export const documents = {
  title: 'दस्तावेज़',
  page: 'पेज {{pageNumber}} / {{pageCount}}',
  letterhead: 'GSTIN {{gstNumber}} · हेल्पलाइन {{helplineNumber}}',
  saveToPhone: 'फ़ोन में सेव करें',
  saved: 'आपके फ़ोन में सेव हो गया',
  reloadImage: 'फिर से लोड करने के लिए छुएँ',
  noPreview: {
    title: 'यह फ़ाइल यहाँ नहीं दिख सकती',
    message: 'इसे शेयर या सेव करें, फिर किसी दूसरे ऐप में खोलें।',
  },
  upload: {
    choose: 'फ़ाइल चुनें',
    kinds: {
      pdf: 'PDF फ़ाइल',
      pdfOrImage: 'PDF या फ़ोटो',
      spreadsheet: 'Excel या CSV',
    },
    progress: 'अपलोड हो रहा है, {{percent}}%',
    done: 'अपलोड हो गया',
    replace: 'बदलें',
    missing: 'यह फ़ाइल जोड़ें',
    incomplete: 'यह फ़ाइल अभी अपलोड नहीं हुई है',
  },
};
