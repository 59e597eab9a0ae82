export const en = {
  notABackup: 'This file is not a backup from this app. Choose a file with a name like backup-2027-01-09-090500.zip.',
  backupDamaged: 'This backup is incomplete or has been changed. Copy it again, or choose another backup.',
  backupUnsafe: 'This file is not safe to open: it tries to write outside its own folder. Choose another backup.',
  backupTooNew: 'This backup was made by a newer version of the app. Update the app, then restore it.',
  backupStopped: 'It was stopped before it finished.',
  driveSignInFailed: 'Google sign-in did not work. It needs internet: check the connection and try again.',
  driveSignInRequired: 'Google needs you to sign in again and allow access to Drive.',
  driveUnreachable: 'Google Drive needs internet. Check the connection and try again.',
  driveFull: 'Your Google Drive is full. Free some space there, or use another account.',
  driveFailure: 'Google Drive had a problem. Try again in a few minutes.',
};

export const hi: typeof en = {
  notABackup: 'यह फ़ाइल इस ऐप का बैकअप नहीं है। backup-2027-01-09-090500.zip जैसे नाम वाली फ़ाइल चुनें।',
  backupDamaged: 'यह बैकअप अधूरा है या बदला गया है। इसे फिर से कॉपी करें, या दूसरा बैकअप चुनें।',
  backupUnsafe: 'यह फ़ाइल खोलना सुरक्षित नहीं है: यह अपने फ़ोल्डर के बाहर लिखना चाहती है। दूसरा बैकअप चुनें।',
  backupTooNew: 'यह बैकअप ऐप के नए वर्ज़न से बना है। ऐप अपडेट करें, फिर इसे वापस लाएँ।',
  backupStopped: 'इसे पूरा होने से पहले रोक दिया गया।',
  driveSignInFailed: 'Google साइन-इन नहीं हो सका। इसके लिए इंटरनेट चाहिए: कनेक्शन जाँचकर फिर कोशिश करें।',
  driveSignInRequired: 'Google में फिर से साइन इन करें और Drive की अनुमति दें।',
  driveUnreachable: 'Google Drive के लिए इंटरनेट चाहिए। कनेक्शन जाँचकर फिर कोशिश करें।',
  driveFull: 'आपकी Google Drive भर गई है। वहाँ जगह खाली करें, या दूसरा खाता इस्तेमाल करें।',
  driveFailure: 'Google Drive में कोई दिक्कत आई। कुछ मिनट बाद फिर कोशिश करें।',
};
