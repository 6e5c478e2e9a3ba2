/**
 * For each route of the unlocked app: the `path` of elements to press from Home, and an element
 * that is rendered only once the screen has `loaded` its data. Record names come from scripts/seed.
 */
export const ROUTES = {
  Home: { path: [], loaded: /Call Mum/ },
  Search: { path: ['Search everything'], loaded: 'Find anything' },

  Settings: { path: ['Settings'], loaded: 'Change PIN' },
  About: { path: ['Settings', 'Licence and source'], loaded: 'Read the licence' },
  Backup: { path: ['Settings', 'Export a backup'], loaded: 'Passphrase again' },
  IntruderLog: { path: ['Settings', 'Intruder log'], loaded: 'No events' },
  LanguagePacks: { path: ['Settings', 'Language packs'], loaded: 'Always on' },
  Protection: { path: ['Settings', 'Extra protection'], loaded: 'Calculator disguise' },
  Restore: { path: ['Settings', 'Restore a backup'], loaded: 'Choose file' },
  Trash: { path: ['Settings', 'Trash'], loaded: 'Empty Trash' },

  Vault: { path: ['Vault'], loaded: /Dunes\.jpg/ },
  VaultCamera: { path: ['Vault', 'Import', 'Take a photo'], loaded: 'Viewfinder' },
  Viewer: { path: ['Vault', /Dunes\.jpg/], loaded: 'Rename' },

  Notes: { path: ['Notes'], loaded: 'Harbour story' },
  Note: { path: ['Notes', 'Harbour story'], loaded: 'Record a voice clip' },

  Contacts: { path: ['Contacts'], loaded: 'Tom Marsh' },
  Contact: { path: ['Contacts', 'Tom Marsh'], loaded: 'Export' },
  EditContact: { path: ['Contacts', 'Tom Marsh', 'Edit'], loaded: 'Add a field' },
  ContactGroups: { path: ['Contacts', 'More', 'Groups'], loaded: 'Rename Family' },

  Reminders: { path: ['Reminders'], loaded: 'Pay the rent' },
  Reminder: { path: ['Reminders', 'Check in with Hannah'], loaded: 'Private note' },

  Insights: { path: ['Insights'], loaded: 'Add expense' },
  Expense: { path: ['Insights', 'Add expense'], loaded: 'Save' },
  Reading: { path: ['Insights', 'Health', 'Add reading'], loaded: 'Save' },
  Medication: { path: ['Insights', 'Medications', 'Add medication'], loaded: 'Save' },
  Habit: { path: ['Insights', 'Habits', 'Add habit'], loaded: 'Save' },
  HabitCalendar: { path: ['Insights', 'Habits', 'Swim'], loaded: 'Edit' },

  Hints: { path: ['Hints'], loaded: 'Bank' },
  Hint: { path: ['Hints', 'Bank'], loaded: 'Username' },
  Generator: { path: ['Hints', 'Generate a password'], loaded: 'Another' },

  Assistant: { path: ['Assistant'], loaded: 'Download' },
  Transfer: { path: ['Transfer'], loaded: 'Start' },

  Tools: { path: ['Tools'], loaded: 'Translate' },
  Qr: { path: ['Tools', 'QR'], loaded: 'Viewfinder' },
  Translate: { path: ['Tools', 'Translate'], loaded: 'English text' },
  Scanner: { path: ['Tools', 'Scanner'], loaded: 'Page 1' },
  ScanCamera: { path: ['Tools', 'Scanner', 'Add pages', 'Use the camera'], loaded: 'Viewfinder' },
  ScanPage: { path: ['Tools', 'Scanner', 'Page 1'], loaded: 'Remove shadows' },
  ScanCrop: { path: ['Tools', 'Scanner', 'Page 1', 'Crop'], loaded: 'Find edges' },
  ScanSave: { path: ['Tools', 'Scanner', 'Save as PDF'], loaded: 'Folder' },
};
