export const en = {
  time: { today: 'Today, {{time}}', yesterday: 'Yesterday, {{time}}' },
  size: '{{megabytes}}\u00A0MB',
  transferred: '{{doneMegabytes}} of {{totalMegabytes}} MB',
  googleDrive: 'Google Drive',
  safetyCopy: 'Safety copy',
  connectDrive: 'Connect Google Drive',
  signInAgain: 'Sign in again',
};

export const hi: typeof en = {
  time: { today: 'आज, {{time}}', yesterday: 'कल, {{time}}' },
  size: '{{megabytes}}\u00A0MB',
  transferred: '{{totalMegabytes}} में से {{doneMegabytes}} MB',
  googleDrive: 'Google Drive',
  safetyCopy: 'सुरक्षा कॉपी',
  connectDrive: 'Google Drive जोड़ें',
  signInAgain: 'फिर साइन इन करें',
};
