export const documents = {
  title: 'രേഖ',
  page: 'പേജ് {{pageNumber}} / {{pageCount}}',
  letterhead: 'GSTIN {{gstNumber}} · ഹെൽപ്പ്‌ലൈൻ {{helplineNumber}}',
  saveToPhone: 'സേവ് ചെയ്യുക',
  saved: 'ഫോണിൽ സേവ് ചെയ്തു',
  reloadImage: 'വീണ്ടും ലോഡ് ചെയ്യാൻ തൊടുക',
  noPreview: {
    title: 'ഈ ഫയൽ ഇവിടെ കാണാനാവില്ല',
    message: 'ഷെയർ ചെയ്തോ സേവ് ചെയ്തോ മറ്റൊരു ആപ്പിൽ തുറക്കുക.',
  },
  upload: {
    choose: 'ഫയൽ ചേർക്കുക',
    kinds: {
      pdf: 'PDF ഫയൽ',
      pdfOrImage: 'PDF അല്ലെങ്കിൽ ഫോട്ടോ',
      spreadsheet: 'Excel അല്ലെങ്കിൽ CSV',
    },
    progress: 'അപ്‌ലോഡ് ചെയ്യുന്നു, {{percent}}%',
    done: 'അപ്‌ലോഡ് ചെയ്തു',
    replace: 'മാറ്റുക',
    missing: 'ഈ ഫയൽ ചേർക്കണം',
    incomplete: 'ഈ ഫയൽ ഇതുവരെ അപ്‌ലോഡ് ആയിട്ടില്ല',
  },
};
